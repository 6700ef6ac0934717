id: leaf-caterpillar-lineup
title: Leaf Caterpillar Lineup
emoji: 🍂
summary: Lay leaves from biggest to smallest to grow a caterpillar on the ground.
description: The biggest leaf is the head and the smallest is the tip of the tail. Each new leaf is a meal that has to squeeze into the right place. The caterpillar grows and grows.
ageMin: 4
ageMax: 6
durationMin: 10
setupMin: 0
difficulty: medium
setting: outdoor
playersMin: 1
playersMax: 4
mess: low
adult: nearby
moments: []
skills: [Sorting and patterns, Shapes and measuring, Noticing nature]
benefits:
  - Finding where a new leaf belongs practices putting things in order.
  - Stacking two leaves to compare them is a fair test of size.
supplies:
  - materialId: leaves
    label: About 10 fallen leaves from trees you know
hazards: [W-sun]
safetyNote: Stay under one or two trees, far from traffic and open water.
steps:
  - Pick a spot out of the wind. Ask your child to bring one huge leaf and one tiny leaf.
  - Lay them down as a head and a tail. Say this caterpillar is hungry for a middle.
  - Send them for another leaf. Show how to lay it on the others to see where it fits.
  - Let them keep feeding it, shuffling leaves along to make room.
  - Name the caterpillar, then throw its leaves in the air to turn it into butterflies.
say:
  - That one is even bigger. A new head!
  - It's still hungry!
easier: Make several short caterpillars of three leaves each.
harder: Grow one as long as your child, with every leaf in order.
olderChild: Build a second caterpillar that runs from the darkest leaf to the palest.
keywords: [size order, autumn, fall, minibeasts, nature math]
