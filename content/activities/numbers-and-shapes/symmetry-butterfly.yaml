id: symmetry-butterfly
title: Symmetry Butterfly
emoji: 🦋
summary: Mirror each other's leaves and stones to build two matching wings.
description: Whatever lands on one wing has to appear on the other. You take turns setting the puzzle and solving it. A giant butterfly grows on the ground.
ageMin: 4
ageMax: 7
durationMin: 25
setupMin: 0
difficulty: medium
setting: outdoor
playersMin: 2
playersMax: 4
mess: low
adult: joins
moments: []
skills: [Sorting and patterns, Shapes and measuring, Noticing nature]
benefits:
  - Copying across a line shows how a mirror pattern works.
  - Matching each gap from the middle is measuring by eye.
supplies:
  - materialId: sticks
    label: A blunt stick as long as your forearm
  - materialId: leaves
    label: About 12 fallen leaves
  - materialId: stones
    label: About 8 stones
hazards: [W-sun]
steps:
  - Gather leaves and stones with your child, looking for pairs that nearly match.
  - Lay the stick on flat ground as the body. Sit on opposite sides and split each pair.
  - Place one piece on your side. Your child puts its twin on theirs, just as far from the body.
  - Let them place the next piece for you to mirror. Get one wrong sometimes and wait to be caught.
  - Stand at the tail when the pieces run out, and check that the wings match.
say:
  - My leaf points away from the body.
  - Could it fly straight like this?
easier: Start with pieces that touch the body, and build outward.
harder: Lay out a whole wing of ten pieces before the other player begins.
olderChild: null
keywords: [symmetry, mirror game, nature art, minibeasts, loose parts]
