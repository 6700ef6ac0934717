# The youngest age at which an activity may count on each ability. These limits
# do not bind `harder` or `olderChild`.
#
# `words` count wherever they appear. `verbs` count only where the child is the
# one doing them: "let your child hop", but not "make the teddy hop".

# A game for age 1 may use these, as long as its easier version does not.
- ability: Walking, scribbling and talking
  minAge: 2
  verbs: walk, toddle, march, scribble, draw, say, name, tell, answer
  onlyIn: easier

- ability: Running, kicking and matching
  minAge: 2
  words: run together
  verbs: run, kick a/the ball, match

- ability: Jumping
  minAge: 3
  words: jump together, jump with both/two feet
  verbs: jump, leap, hop like a bunny/rabbit/frog/kangaroo

- ability: Threading, snipping and sorting
  minAge: 3
  verbs: thread, snip, sort

- ability: Counting to 3
  minAge: 3
  verbs: count

- ability: Catching
  minAge: 4
  verbs: catch a/the (big/soft/beach) ball

- ability: Cutting along a line
  minAge: 4
  verbs: cut along/around/out

- ability: Naming colors
  minAge: 4
  verbs: name/say (the/each/its/a) color

- ability: Counting to 5
  minAge: 4
  verbs: count (up) (to/out) four/five/4/5

- ability: Patterns and changing rules
  minAge: 4
  words: switch/swap/reverse/flip the rule
  verbs: continue/finish/extend ... pattern

- ability: Hopping
  minAge: 5
  words: hop ... on one foot/leg, hopscotch, hop together
  verbs: hop

- ability: Spotting rhymes
  minAge: 5
  verbs: rhyme, find/spot/think/name ... that rhyme, find/spot/add a rhyme,
    think of a rhyme

- ability: Counting to 10
  minAge: 5
  verbs: count (slowly/aloud) (up) (to/out) six/seven/eight/nine/ten/6/7/8/9/10

- ability: Naming letters
  minAge: 5
  verbs: name/read (the/each/a) letter

- ability: Winning and losing
  minAge: 5
  words: Simon says, winner, loser, whoever/first/most ... wins

- ability: Skipping
  minAge: 6
  verbs: skip

- ability: Reading and writing short words
  minAge: 6
  verbs: sound out, spell, write/read (a/the/each/one) (short) word

- ability: Adding within 10, and counting to 20
  minAge: 6
  verbs: add up, add the/both (two) number/dice/score, subtract,
    count (slowly/aloud) (up) to twelve/fifteen/twenty/12/15/20

- ability: Reading and writing sentences
  minAge: 7
  verbs: write/read ... sentence

- ability: Left and right
  minAge: 7
  words: their left/right hand/foot/arm/leg
  verbs: turn/step/go left/right

- ability: Adding within 20, and strategy
  minAge: 7
  words: add ... to/within twenty/20, plan a strategy
  verbs: count (up) to fifty/50/100, count by/in twos/fives/tens

- ability: Jumping rope
  minAge: 7
  words: jump/skip rope
