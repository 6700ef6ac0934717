id: leaf-pile-charge
title: Leaf Pile Charge
emoji: 🍂
summary: Heap up dry leaves, paw the ground and run straight through them.
description: Building the heap takes five minutes, and wrecking it takes two glorious seconds. No rake is needed, because feet make fine bulldozers.
ageMin: 2
ageMax: 6
durationMin: 20
setupMin: 1
difficulty: easy
setting: outdoor
playersMin: 2
playersMax: 6
mess: medium
adult: joins
moments: [energy]
skills: [Running and jumping, Throwing and catching]
benefits:
  - Plowing through a heap makes runners pick their knees up.
  - Leaves fall slowly, which gives new catchers time to grab.
supplies:
  - materialId: leaves
    label: About 10 armfuls of dry fallen leaves, on grass
hazards: [W-sun]
safetyNote: Build a fresh heap far from any curb, checking for sharp things and animal mess. Look for ticks afterwards.
steps:
  - Shuffle your feet together to bulldoze leaves into a heap as high as your child's knees.
  - Walk ten steps back, paw the ground like bulls and let your child charge through.
  - Push the heap together again. Try kicking through it, then wading through backward.
  - Pick out a few big, clean leaves. Drop them one at a time in front of your child to snatch.
  - Make one last charge together, then brush each other off.
say:
  - Ready, charge!
  - There's one on your head!
easier: Walk through the heap side by side, with big slow kicks.
harder: Shape the leaves into a low wall and leap it without touching one.
olderChild: Build a row of little heaps and blast through them all in a single run.
keywords: [fall, autumn, backyard, park, leaf jumping]
