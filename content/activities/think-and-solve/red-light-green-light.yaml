id: red-light-green-light
title: Red Light, Green Light
emoji: 🚦
summary: Run on green, freeze on red and try to reach the traffic light.
description: Going is easy, but stopping at full tilt is the real game. The closer your child gets to you, the harder it is to hold still.
ageMin: 3
ageMax: 7
durationMin: 10
setupMin: 0
difficulty: easy
setting: outdoor
playersMin: 2
playersMax: 10
mess: low
adult: leads
moments: [energy]
skills: [Focus and self-control, Running and jumping]
benefits:
  - Halting on a word, in the middle of the fun, strengthens impulse control.
  - Sudden stops teach legs how to brake.
supplies: []
hazards: [W-sun]
safetyNote: Play on level grass, nowhere near real traffic.
steps:
  - Stand about 15 big steps from your child. You are the traffic light.
  - Shout "Green light!" and wave them toward you at a run. Shout "Red light!" with both palms out for stop.
  - Inspect them for a moment. Anyone still rolling reverses two steps, beeping.
  - Mix long greens with very short ones. Add "Yellow light!" for slow motion.
  - Switch places when they tap your hand, and stop after three turns each.
say:
  - Green light! Red light!
  - You stopped with one foot in the air!
easier: Run beside them and stop together, with no reversing.
harder: Announce that the light is broken, so purple means go, orange means stop and green means nothing.
olderChild: null
keywords: [traffic lights, stop and go, statues, playground games, backyard]
