id: chalk-tangle-trails
title: Chalk Tangle Trails
emoji: 🍝
summary: Follow one looping line through a giant tangle to see where it ends.
description: This is the puzzle-book page with the muddled lines, made big enough to walk on. Every crossing tries to lure your child onto the wrong trail.
ageMin: 3
ageMax: 6
durationMin: 15
setupMin: 3
difficulty: easy
setting: outdoor
playersMin: 2
playersMax: 4
mess: medium
adult: joins
moments: []
skills: [Focus and self-control, Balance]
benefits:
  - Staying with one line while others cut across it trains attention.
  - Tight loops call for small, careful steps.
supplies:
  - materialId: chalk
    label: Chunky chalk in 3 colors
hazards: [W-sun]
safetyNote: Use a patio or playground that cars cannot reach.
steps:
  - Draw three long lines in different colors, looping across each other for about six big steps.
  - Sketch a cake, a cat and a monster at the far ends. Stand your child on the start of any line.
  - Have them walk it through every twist. They gobble, pet or roar at whatever they reach.
  - Ask them to guess the next ending by eye, then check with their feet.
  - Hand over the chalk for a trail of their own, and follow it wherever it goes.
say:
  - Here's a crossing. Stay on your line!
  - Uh-oh, I think this one finds the monster.
easier: Draw only two lines, crossing once.
harder: Make all three lines the same color.
olderChild: Draw a monster tangle in one color, with a prize at the end of only one line.
keywords: [sidewalk chalk, line maze, follow the line, patio, puzzles]
