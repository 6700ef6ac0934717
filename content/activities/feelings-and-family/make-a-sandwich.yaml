id: make-a-sandwich
title: Make a Roll-Up Sandwich
emoji: 🥪
summary: Flatten, spread, roll and slice a sandwich into little wheels.
description: This sandwich starts with squashing the bread, which is reason enough to make it. Your child does every step. Slicing the roll reveals a spiral they did not expect.
ageMin: 5
ageMax: 7
durationMin: 15
setupMin: 3
difficulty: medium
setting: indoor
playersMin: 2
playersMax: 4
mess: medium
adult: joins
moments: []
skills: [Helping and self-care, Hand control]
benefits:
  - Knowing how to fix a snack is a step toward looking after yourself.
  - Spreading without tearing takes just the right pressure.
supplies:
  - materialId: bread
    label: A slice of soft bread each (wheat-free if needed)
  - materialId: soft-fruit
    label: Half a very ripe banana each, or another fruit that spreads
  - materialId: table-knife
    label: A blunt table knife
hazards: []
safetyNote: Pressed bread is chewy, so keep the wheels thin and eat them in small bites.
steps:
  - Sit at a clean table with washed hands, and make your own sandwich alongside. Pull off the crusts.
  - Have your child press their slice thin with the heel of their hand.
  - Let them squash the fruit on top with the flat of the knife. Spread it thinly until all four corners are covered.
  - Roll it up tightly from one edge and pat the seam shut.
  - Help them saw the roll into thin wheels and turn one over to see the swirl.
  - Trade a wheel with each other, eat up, and sweep the crumbs together.
say:
  - That corner is still hungry.
  - What will it look like inside?
easier: Fold the slice in half and skip the rolling.
harder: Have them make a second one for someone else, with no hints from you.
olderChild: null
keywords: [making a sandwich, pinwheels, lunch, cooking with kids, no bake]
