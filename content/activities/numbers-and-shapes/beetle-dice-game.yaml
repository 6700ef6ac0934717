id: beetle-dice-game
title: Beetle Dice Game
emoji: 🐞
summary: Roll for legs, eyes and feelers in a race to draw a whole beetle.
description: Each number earns one part of a bug. In this British party game, the beetles spend a long time with one eye and three legs. The first one finished gets to scuttle.
ageMin: 5
ageMax: 7
durationMin: 20
setupMin: 2
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 6
mess: low
adult: joins
moments: []
skills: [Counting, Drawing and creating]
benefits:
  - Rolling many times helps a child know dot patterns at a glance.
  - Adding one part at a time makes drawing a creature easy.
supplies:
  - materialId: dice
    label: 1 die
  - materialId: paper
    label: A sheet of paper each, and one for the key
  - materialId: crayons
    label: A few crayons
    alternatives: [pencil]
hazards: []
steps:
  - Sketch a key to the rolls. A 6 is body, 5 is head, 4 is wing, 3 is legs, 2 is feeler, 1 is eye.
  - Take turns rolling. Everyone needs a six for a body first, so allow three tries a turn until then.
  - Have your child draw the part they roll. A three earns two legs, and eyes and feelers must wait for a head.
  - Aim for two wings, two eyes, two feelers and six legs. Pass if you roll a part you don't need.
  - Call "beetle" when yours is complete, and scuttle it across the table. Name all the unfinished bugs too.
say:
  - Mine has four legs and no head.
  - How many more legs does yours need?
easier: Start everyone with a body and a head already drawn.
harder: Score a point for each part and add up the totals over three games.
olderChild: null
keywords: [beetle drive, cootie, dice games, roll and draw, minibeasts, bugs]
