id: knights-quest
title: Knight's Quest
emoji: 🐉
summary: Cross the park to earn three magic gifts, then use them on a dragon.
description: A bench is a troll's bridge and a tree is a wizard's tower. You play everyone the knight meets. The gifts they earn seem useless until the dragon explains its problem.
ageMin: 4
ageMax: 7
durationMin: 50
setupMin: 5
long: outing
difficulty: medium
setting: outdoor
playersMin: 2
playersMax: 5
mess: low
adult: leads
moments: [energy]
skills: [Imagination, Problem solving, Running and jumping]
benefits:
  - Seeing towers and caves in a familiar park stretches the imagination.
  - Putting three odd gifts to use calls for an original plan.
supplies: []
hazards: [W-sun, W-road]
safetyNote: Gallop only inside the park, between landmarks far from traffic and open water.
steps:
  - Tell your child on the way that a dragon's roaring keeps the kingdom awake. At the park, pick three far-apart landmarks and a cave.
  - Gallop to the first and become a troll. Demand three laps of your bridge, and pay with an invisible hat that fits anyone.
  - Be a giant dozing with one eye open at the second. Creeping up to tap you earns a tiny cloud.
  - Be a wizard at the third, and trade a singing fork for a brand-new dance. Make camp there for a rest.
  - Roar at the cave, then admit that you are cold and can't sleep. Let the knight work out how each gift could help.
  - Have them kneel to receive a grand title, and retell the legend going home.
say:
  - Halt! Who comes to my bridge?
  - Take this. You may need it later.
easier: Visit one landmark and win one gift before the cave.
harder: Let your child invent a second quest and play the guardians for you.
olderChild: null
keywords: [knights, dragons, castle, princess, adventure walk, park outing]
