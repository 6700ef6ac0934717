id: finger-knitting
title: Finger Knitting
emoji: 🧵
summary: Pull loop through loop to grow a chunky friendship bracelet.
description: One small move, done over and over, turns thin yarn into a thick chain. It takes a few tries to catch on, and then it is hard to put down.
ageMin: 6
ageMax: 7
durationMin: 20
setupMin: 1
difficulty: hard
setting: indoor
playersMin: 2
playersMax: 4
mess: low
adult: leads
moments: []
skills: [Hand control, Focus and self-control]
benefits:
  - Keeping loops even teaches fingers how hard to pull.
  - The steady rhythm draws your child into calm concentration.
supplies:
  - materialId: string
    label: 1.2 m (4 feet) of thick yarn for each bracelet
hazards: []
safetyNote: Keep loops loose on fingers, and make the bracelet roomy enough to slide off.
steps:
  - Cross the yarn into a ring a hand's length from one end. Pull a loop of the long part through and tighten the knot.
  - Have your child hold the knot, and put their other thumb and finger through the loop like a beak.
  - Tell the beak to nip the long yarn and draw it back through. Stop when it makes a new loop.
  - Tug gently until the old loop closes up. Send the beak through the new one, and repeat.
  - Stop when the chain fits loosely around a wrist. Pull the whole tail through the last loop to lock it.
  - Knot the ends together, and let your child decide who gets to wear it.
say:
  - The bird peeks out and grabs the worm.
  - Look how even those last few are.
easier: Hold the knot and tighten each loop, so your child only works the beak.
harder: Knit with two colors held together.
olderChild: null
keywords: [finger crochet, friendship bracelet, wool, yarn craft, chain stitch]
