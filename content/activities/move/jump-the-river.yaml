id: jump-the-river
title: Jump the River
emoji: 🐊
summary: Leap between two sticks that move farther apart after every jump.
description: The river starts as a trickle and keeps on rising. Sooner or later a heel lands among the crocodiles, and that sets the record to beat.
ageMin: 3
ageMax: 7
durationMin: 10
setupMin: 1
difficulty: easy
setting: outdoor
playersMin: 1
playersMax: 6
mess: low
adult: nearby
moments: [energy]
skills: [Running and jumping, Shapes and measuring]
benefits:
  - Reaching for the far bank teaches arms and legs to fire together.
  - Watching the gap grow makes distance something your child can feel.
supplies:
  - materialId: sticks
    label: 2 thin sticks, about as long as your arm
hazards: [W-sun]
safetyNote: Play on dry, level grass, with sticks thin enough not to roll underfoot.
steps:
  - Lay the sticks flat on the grass, one shoe length apart. They are the banks of a river.
  - Have your child stand at one bank, bend their knees and spring over with both feet.
  - Let them widen the river by one hand after each dry landing.
  - Snap like a crocodile when a foot falls short. They get three tries at each width.
  - Measure the widest river they crossed, by walking it heel to toe.
say:
  - The river is rising!
  - Bend, arms back, fly!
easier: Cross with one giant step instead of a jump.
harder: Add a five-step run-up, taking off from one foot and landing on two.
olderChild: null
keywords: [long jump, jump the brook, crocodiles, backyard, park]
