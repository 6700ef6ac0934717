# Phrases in which a word from the other lists is harmless, in any activity.
# The blank (_) stands for the word. A false hit in one activity belongs in
# that activity's `exceptions` instead.

- words:
    water, puddle, pond, stream, pool, bath, bucket, mud, sand, flower, leaf,
    seed, apple, berry, strawberry, cherry, grape, tomato, sausage, popcorn,
    nut, honey, milk, cheese, egg, bread, pasta, flour, dough, batter, salt,
    banana, fruit, vegetable, candle, oven, stove, kettle, knife, scissors,
    glass, straw, rope, string, cape, scarf, coin, button, sponge, paint, glue,
    window, stair, road, street, ball, cup, bowl, spoon, pot, pan, box, basket,
    blanket, towel, book, shoe, boot, hat, pencil, brush, paintbrush, soap,
    mirror, object, flashlight, bubble
  phrases: pretend/imaginary/invisible _, make-believe _
  reason: It is not really there.

- words: button
  phrases: belly/tummy/pause/start/stop/magic/elevator/volume/on/off _, _ nose,
    press/push a/the/your/their _, nose is a/the _
  reason: A part of the body, or something to press. It is not a loose button.

- words: counter
  phrases: kitchen _, on/at/from/to/under the _
  reason: A work surface, not a game piece.

- words: shell
  phrases: turtle/tortoise/snail/turtle's/snail's _
  reason: Part of an animal in a story or a pose.

- words: balloon
  phrases: hot-air _
  reason: An aircraft.

- words: wool
  phrases: cotton _, _ sock/hat/sweater/blanket
  reason: Not a length of yarn.

- words: string
  phrases: _ of word/sound/number/move/clap, _ word/sound
  reason: Things said or done one after another.

- words: strap
  phrases: seat/stroller/harness/chair _, _ in/into, _ your child in/into
  reason: A safety harness.

- words: water
  phrases: empty (plastic) _ bottle
  reason: It holds no water.

- words: water
  phrases: _ bottle
  onlyIn: aka
  reason: Another name for the empty plastic bottles.

- words: bath
  phrases: _ towel/mat, after/before (a/the/their) _
  reason: The play is not in the bath.

- words: bean
  phrases: _ bag, jumping/runner _
  reason: A sewn bag, or a way to move.

- words: glitter
  phrases: _ glue
  reason: It is not loose, and has a rule of its own.

- words: cereal
  phrases: _ box
  reason: Cereal is packed in an inner bag, so the box has not touched it.

- words: raspberry
  phrases: blow ... _
  reason: A noise.

- words: cheese
  phrases: say _
  reason: Said for a photo.

- words: a stick, the stick, sticks, one stick
  phrases: glue/chalk/measuring _, _ of chalk/glue, _ figure/person/people
  reason: Not a stick from a tree.

- words: sticks
  phrases: it/that/what/which/child/tape/nothing _, _ out
  reason: The verb.

- words: pin
  phrases: rolling/bowling/clothes _, _ it/them down/under
  reason: There is no sharp point.

- words: needle
  phrases: pine _
  reason: A leaf.

- words: glass
  phrases: magnifying/window _, on/against/through the _, wear _
  reason: A lens, a window or a mirror, which nobody can drop and break.

- words: oven
  phrases: _ mitt/glove
  reason: A padded glove.

- words: oven, stove, knife, stair, road, street, driveway, window, pond, water
  phrases: away/far/back from (a/the/any) _, clear of (the) _
  reason: The play is somewhere else.

- words: climb
  phrases: _ in/into/inside/out/aboard,
    finger/spider/ant/bug/voice/water/color/number _
  reason: Nobody leaves the floor.

- words: leaves
  phrases: it/that/who/child/nobody _, _ a/an/its/no/behind/everyone/room,
    _ mark/print/track/trail
  reason: The verb "leaves".

- words: sidewalk, pavement
  phrases: _ chalk
  reason: The name of the chalk, wherever it is used.

- words: pill
  phrases: _ bug
  reason: A woodlouse.

- words: printer
  phrases: _ paper
  reason: Plain paper.

- words: colour, colourful, favourite, neighbour, centre, metre, grey, pyjamas, cosy
  phrases: _
  onlyIn: keywords
  reason: Parents search in their own spelling.

- words: ball
  phrases: curl/tuck ... in/into a (tiny/tight/small/little) _, _ up
  reason: A shape, not a supply.

- words:
    ball, book, cup, bowl, spoon, blanket, pillow, pencil, teddy, mirror, box,
    basket, tray, towel, banana
  phrases: like a/an _, size/shape of a _, as big/wide/long/thick/flat/small as a _
  reason: A comparison.

- words: cup
  phrases: _ a/your/their/both/one hand/ear/palm/heel, _ of, half a _, ml ... _,
    _ ... ml/g/liter
  reason: The verb, or a measure.

- words: block
  phrases: around the _, _ the/their/your way/path/light/view
  reason: Not a toy block.

- words:
    water, pond, stream, pool, road, street, curb, driveway, parking lot, stair,
    balcony, window, stove, oven, knife, glass, cord, berry, mushroom
  phrases: away/far/back from ... _, clear of ... _
  onlyIn: safetyNote
  reason: It names a danger to keep away from.

- words: cupping, cupped, mirroring, mirrored, blocking, blocked, balled
  phrases: _
  reason: A verb, not a supply.

- words: photo
  phrases: take/snap (a/one) _
  reason: Made during the game.

- words: mirror
  phrases:
    _ image/it/them/you/your/their/each/every, be/is/are a/the/your/their _,
    to _
  reason: Copying someone.

- words: potato
  phrases: hot _
  reason: The name of a game.

- words: stream
  phrases: _ of, thin/steady _
  reason: A flow of something, not a place.

- words: lace
  phrases: _ your/their finger
  reason: The verb.

- words:
    egg, apple, grape, cherry, pea, leaf, flower, popcorn, coin, button, pebble,
    stone, sausage, rope, string, ribbon
  phrases: like (a/an) _, as ... as a/an _, size/shape of a/an _, _ size/shape
  reason: A comparison.

- words: a/the battery
  phrases: _ cover
  reason: The part that keeps the batteries in.

- words: grocery/shopping bag
  phrases: paper/cloth _
  reason: It is not plastic.

- words: hot drink
  phrases: move _, anyone carrying a _
  onlyIn: safetyNote
  reason: It names a danger to keep away from.
