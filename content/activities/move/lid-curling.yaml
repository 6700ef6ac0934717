id: lid-curling
title: Lid Curling
emoji: 🥌
summary: Slide plastic lids as close to the wall as you can without touching it.
description: Too soft and the lid stops short. Too hard and it clicks against the wall, which puts it out. Your child can hear the result, so this floor shuffleboard needs no referee.
ageMin: 4
ageMax: 7
durationMin: 10
setupMin: 1
difficulty: medium
setting: indoor
playersMin: 1
playersMax: 3
mess: low
adult: nearby
moments: [cooking]
skills: [Throwing and catching, Shapes and measuring]
benefits:
  - Each slide teaches the arm how much push a distance needs.
  - Gaps get compared in hands, and then in fingers.
supplies:
  - materialId: food-containers
    label: 4 plastic lids
  - materialId: cushions
    label: A cushion to kneel on
hazards: [W-kitchen]
safetyNote: Lids are slippery to step on, so have your child crawl to collect them.
steps:
  - Put the cushion on a smooth floor, two big steps from a bare wall. The lane should point away from where you cook.
  - Have your child kneel there and slide each lid toward the wall, keeping it flat on the floor.
  - Explain that any lid that clicks on the wall is out. They measure the best one's gap with their hands.
  - Let them play round after round, calling out each new record. One lid may nudge another closer.
  - Ask for a championship round of four last slides, then have them stack the lids.
say:
  - I didn't hear a click that time.
  - Only three fingers away!
easier: Move the cushion closer, and count lids that bounce off the wall too.
harder: Get all four within one hand of the wall in the same round.
olderChild: null
keywords:
  [shuffleboard, sliding game, winter sports, target practice, independent play]
