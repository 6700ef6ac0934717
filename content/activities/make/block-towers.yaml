id: block-towers
title: Block Towers
emoji: 🧱
summary: Stack a few blocks and let your child bring them crashing down.
description: At first you build and your child does the wrecking. Before long they want to add the top block too, just to get a bigger crash.
ageMin: 1
ageMax: 3
durationMin: 10
setupMin: 1
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 4
mess: low
adult: joins
moments: []
skills: [Building, Hand control]
benefits:
  - Every wobble shows how one block needs to sit on another.
  - Setting a block down gently is practice at opening the fingers on purpose.
supplies:
  - materialId: blocks
    label: 6 to 10 large, light blocks
    alternatives: [small-boxes, food-containers]
hazards: []
safetyNote: Keep towers lower than your child's head.
steps:
  - Sit on the floor and stack three blocks, saying "up" with each one.
  - Wait for your child to swipe at the tower. Shout "Crash!" as it goes.
  - Build it again, but hand over the last block. Steady the base while they try to put it on top.
  - Stack one last, taller tower and knock it flat together.
say:
  - Up, up, up.
  - Crash!
  - Again?
easier: Build two blocks high, right beside your child's hand.
harder: Make two short towers and lay a block across the gap as a bridge.
olderChild: Build small towers all around the rug. Can you get three standing before the little one topples them?
keywords: [stacking, building blocks, knock down, duplo, construction]
