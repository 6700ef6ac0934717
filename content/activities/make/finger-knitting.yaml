id: finger-knitting
title: Finger Knitting
emoji: 🧵
summary: Pull loop through loop to grow a chunky friendship bracelet.
description: One small move, done over and over, turns thin yarn into a thick chain. Also called finger crochet, it takes a few tries to learn and is then hard to put down.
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
  - Curl the yarn into a ring a hand's length from one end, with the long part crossing on top.
  - Push a fold of the long part up through the ring from underneath. Hold that loop and pull the short end to tighten the knot.
  - Have your child pinch the knot. Their other thumb and finger poke through the loop like a beak.
  - Tell the beak to nip the long yarn and pull a new loop back through. The far end stays behind.
  - Hold the long yarn still while they pull, until the old loop closes. If the new loop is huge, tug the long yarn.
  - Repeat through each new loop until the chain fits loosely around a wrist. Then pull the far end all the way through to lock it.
  - Knot the ends together, and let your child decide who gets to wear it.
say:
  - The bird peeks out and grabs the worm.
  - Look how even those last few are.
easier: Hold the knot and tighten each loop, so your child only works the beak.
harder: Knit with two colors held together.
olderChild: null
keywords: [finger crochet, friendship bracelet, wool, yarn craft, chain stitch]
