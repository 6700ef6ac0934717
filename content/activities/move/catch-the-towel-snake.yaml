id: catch-the-towel-snake
title: Catch the Towel Snake
emoji: 🐍
summary: Wiggle a towel along the floor for your child to chase and pin down.
description: Toddlers chase a twitching tail just as kittens do. The snake darts, rests and darts again, and it makes a very silly noise when caught.
ageMin: 1
ageMax: 3
durationMin: 5
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 4
mess: low
adult: leads
moments: [energy]
skills: [Running and jumping, Focus and self-control]
benefits:
  - Following a zigzag teaches fast starts, stops and turns.
  - Keeping their eyes on one moving target stretches attention.
supplies:
  - materialId: towel
    label: A bath towel
hazards: [W-space]
safetyNote: Drop your end the moment a hand or foot lands on the towel, so nobody gets tugged over.
steps:
  - Hold the towel by one corner and trail it on carpet or grass, where it will not skid. Twitch it near your child and hiss.
  - Slide it two steps away as they come for it. Let it rest until they nearly arrive, then slide again.
  - Let it lie still on the third try, so they can slap or stomp the tail. Blow a raspberry when they do.
  - Wake the snake for more chases, in loops and zigzags. Coil it up for a nap when you are done.
say:
  - Ssss!
  - Get the tail!
  - Caught it!
easier: Sit down and slither it slowly past their knees, close enough to grab.
harder: Walk briskly in a figure eight so they have to run for it.
olderChild: Hunt the snake on your hands and knees, and herd it toward the little one.
keywords: [chase, snakes, crawling, stomping]
