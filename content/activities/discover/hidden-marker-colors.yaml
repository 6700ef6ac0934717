id: hidden-marker-colors
title: Hidden Marker Colors
emoji: 🔬
summary: Use water to pull marker ink apart and see which colors were hiding in it.
description: Black ink is secretly a mix, often of blue, pink and yellow. Water creeping up a paper strip spreads them out in minutes. Then your child uses the method to solve a case.
ageMin: 5
ageMax: 7
durationMin: 25
setupMin: 3
difficulty: hard
setting: indoor
playersMin: 2
playersMax: 3
mess: medium
adult: joins
moments: []
skills: [Experimenting, Problem solving]
benefits:
  - Treating every strip the same way makes the results fair to compare.
  - Matching a mystery streak to a known one is arguing from evidence.
supplies:
  - materialId: markers
    label: 3 dark washable markers, such as black, brown and purple
  - materialId: paper-towels
    label: 2 white paper towels
  - materialId: plastic-cups
    label: 3 plastic cups
  - materialId: water
    label: Enough water to cover the bottom of each cup
hazards: []
steps:
  - Tear six strips of paper towel, two fingers wide and taller than the cups.
  - Have your child draw a thick band across three strips, one color on each, a thumb's length from the end.
  - Hang each strip over a rim so only its tip gets wet. The ink must stay above the water.
  - Guess what is hiding, then watch for five minutes. Lay each streaky strip beside its marker.
  - Mark and dip a fresh strip while your child shuts their eyes. Shield it with your hand until the ink has spread.
  - Hand over the evidence and let them name the guilty marker. Swap roles with the last strips, then empty the cups.
say:
  - There was pink inside the black!
  - Which streak does this one match?
easier: Draw one fat black dot and drip water on it from a fingertip.
harder: Layer two markers on the mystery strip and ask for both culprits.
olderChild: null
keywords: [chromatography, felt tips, science, detective, colors]
