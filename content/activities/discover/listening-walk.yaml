id: listening-walk
title: Listening Walk
emoji: 👂
summary: Stop, cup an ear, and look for whatever made that sound.
description: On this walk your ears do the exploring. Each chirp or rustle is a small mystery to solve. It works on foot, in a stroller or on your hip.
ageMin: 1
ageMax: 5
durationMin: 15
setupMin: 2
difficulty: easy
setting: outdoor
playersMin: 2
playersMax: 5
mess: low
adult: leads
moments: []
skills: [Noticing nature, Using the senses]
benefits:
  - Tracing a chirp to a bird shows who shares your neighborhood.
  - Picking one sound out of many is careful work for the ears.
supplies: []
hazards: [W-sun, W-road]
steps:
  - Go twenty steps from your door, then stop. Cup your ear and open your eyes wide.
  - Copy the first sound you hear, like a bird, a dog or wind in a tree. Watch which way your child turns.
  - Look around together until you can point to what made it. Then walk on a little and stop for a new sound.
  - Turn back after four or five. Make each one again on the way home.
say:
  - Shh, listen.
  - What was that?
  - A bird! Tweet!
easier: Make a sound close by, like scuffing your foot, and let your child look for it.
harder: Stand with eyes shut and raise one finger for each different sound, up to five.
olderChild: Cup both hands behind your ears like a deer, and report the farthest sound you can catch.
keywords: [sound walk, sound hunt, nature walk, stroller, pushchair]
