# What steps call each material. A step that uses one of the `words` needs one
# of its `materials` among the supplies or their alternatives. The first is the
# usual meaning; the others can stand in for it or be made into it.

- words: blanket, quilt
  materials: [blanket, bed-sheet, towel, washcloth]

- words: bed sheet, tablecloth
  materials: [bed-sheet]

- words: cushion, pillow
  materials: [cushions]

- words: pillowcase
  materials: [pillowcase]

- words: towel
  materials: [towel, paper-towels]

- words: washcloth, flannel, face cloth
  materials: [washcloth]

- words: sock
  materials: [socks]

- words: dress-up clothes, pile of clothes/laundry
  materials: [clothes, socks]

- words: pair of shoe
  materials: [shoes]

- words: scarf, bandana
  materials: [scarf]

- words: basket, hamper
  materials: [laundry-basket, large-box, small-boxes, paper-bag, plastic-bowls]

- words: two/three/four/2/3/4 (dining/sturdy) chair
  materials: [chairs]

- words: mirror
  materials: [mirror]

- words: flashlight, torch
  materials: [flashlight]

- words: book, storybook
  materials: [picture-books, paper]

- words: photo, photograph
  materials: [photos, newspaper]

- words: clothespin, clothes peg
  materials: [clothespins]

- words: coin, penny
  materials: [coins]

- words: bath, bathtub
  materials: [bath]

- words: teddy, stuffed animal/toy, soft/cuddly toy, doll
  materials: [stuffed-animals, toys, toy-animals]

- words: toy
  materials:
    [
      toys,
      stuffed-animals,
      toy-animals,
      toy-vehicles,
      blocks,
      building-bricks,
      soft-ball,
    ]

- words: ball
  materials:
    [
      soft-ball,
      socks,
      paper,
      newspaper,
      foil,
      playdough,
      pom-poms,
      toys,
      flour,
      cornstarch,
      sand,
      soil,
      string,
    ]

- words: block
  materials: [blocks, building-bricks, ice-block, toys]

- words: Lego, building brick
  materials: [building-bricks, blocks]

- words: toy car/truck/train/vehicle
  materials: [toy-vehicles, toys]

- words: toy animal/dinosaur
  materials: [toy-animals, stuffed-animals, toys]

- words: dice, a/the/one die
  materials: [dice]

- words: playing card, deck/pack of card
  materials: [playing-cards]

- words: paper
  materials: [paper, newspaper, paper-towels, paper-plates, paper-bag]

- words: crayon
  materials: [crayons]

- words: marker, felt tip/pen
  materials: [markers]

- words: pencil
  materials: [pencil]

- words: paint
  materials: [paint, paintbrush, food-coloring, yogurt]

- words: paint brush
  materials: [paintbrush]

- words: chalk
  materials: [chalk]

- words: glue, glue stick
  materials: [glue]

- words: tape
  materials: [tape]

- words: scissors, snip
  materials: [scissors]

- words: play dough/doh
  materials: [playdough]

- words: sticker
  materials: [stickers]

- words: string, yarn, twine, ribbon, wool
  materials: [string]

- words: pom-pom
  materials: [pom-poms]

- words: ruler, tape measure
  materials: [ruler]

- words: bubble mix/solution/wand
  materials: [bubble-mix, dish-soap]

- words: pot, pan, saucepan
  materials:
    [pots, muffin-tin, tray, plastic-bowls, plastic-cups, food-containers]

- words: wooden spoon, spatula
  materials: [wooden-spoon]

- words: spoon
  materials: [spoons, wooden-spoon]

- words: cup
  materials: [plastic-cups, measuring-cup, muffin-tin, egg-carton]

- words: bowl
  materials: [plastic-bowls, food-containers, pots, plastic-bottles]

- words: container, plastic tub, lunch box
  materials: [food-containers, plastic-bowls, plastic-cups, ice-block]

- words: measuring cup/jug, jug, pitcher
  materials: [measuring-cup]

- words: muffin/cupcake tin/pan
  materials: [muffin-tin]

- words: tray, baking sheet
  materials: [tray, water-tray, muffin-tin]

- words: colander, strainer, sieve
  materials: [colander]

- words: blunt/butter/table knife
  materials: [table-knife]

- words: sponge
  materials: [sponge]

- words: foil
  materials: [foil]

- words: paper towel/napkin, kitchen roll
  materials: [paper-towels]

- words: paper plate
  materials: [paper-plates]

- words: straw, paper straw
  materials: [paper-straws]

- words: dish soap, washing-up liquid
  materials: [dish-soap]

- words: water
  materials: [water, water-tray, bath, ice-block]

- words: ice
  materials: [ice-block, water]

- words: banana, strawberry, blueberry, grape, melon, fruit
  materials: [soft-fruit]

- words: vegetable, potato
  materials: [vegetables]

- words: bread, tortilla
  materials: [bread, flour]

- words: yogurt
  materials: [yogurt]

- words: flour
  materials: [flour]

- words: oil, vegetable oil
  materials: [cooking-oil]

- words: pasta, dry/dried/uncooked pasta, penne, macaroni
  materials: [dry-pasta]

- words: rice
  materials: [rice]

- words: salt
  materials: [salt]

- words: baking soda, bicarbonate
  materials: [baking-soda]

- words: vinegar
  materials: [vinegar]

- words: corn starch/flour
  materials: [cornstarch]

- words: food coloring/dye
  materials: [food-coloring]

- words: box, shoebox, cardboard
  materials:
    [small-boxes, large-box, food-containers, egg-carton, cardboard-tubes]

- words: tube, cardboard tube, toilet (paper) roll/tube, paper towel roll/tube
  materials: [cardboard-tubes, paper, newspaper, dry-pasta]

- words: egg carton/box
  materials: [egg-carton]

- words: bottle
  materials: [plastic-bottles, bubble-mix, water]

- words: newspaper, magazine
  materials: [newspaper]

- words: paper (lunch/grocery) bag
  materials: [paper-bag]

- words: pile/handful of leaf
  materials: [leaves]

- words: twig, sticks, a/the/each/one/their/your (long/short/small/big) stick
  materials: [sticks]

- words: stone, pebble, small stone/rock, collect/gather ... rock
  materials: [stones]

- words: sand, sandbox
  materials: [sand]

- words: soil, potting mix
  materials: [soil]

- words: seed
  materials: [seeds]

# Things that are not on the list of materials, so no step can ask for them.
- words: bead, marble, googly eye, sequin, paper clip, rubber/elastic band,
    cotton ball/swab, pipe cleaner, toothpick, skewer, craft/popsicle stick,
    stapler, hole punch, sticky note, tissue/contact/wax paper, zip bag,
    bubble wrap, pool noodle, bean bag, hula hoop, tennis/golf ball,
    ping-pong ball, magnifying glass, spray bottle, tweezers, tongs, raisin,
    marshmallow, popcorn, nut, candy, lentil
  materials: []
