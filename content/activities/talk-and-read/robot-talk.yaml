id: robot-talk
title: Robot Talk
emoji: 🤖
summary: Speak in chopped-up words for your child to put back together.
description: Your voice box is broken, and words come out in bits. Each time your child says the whole word, the robot gets a little closer to being fixed.
ageMin: 4
ageMax: 6
durationMin: 5
setupMin: 0
difficulty: medium
setting: either
playersMin: 2
playersMax: 4
mess: low
adult: leads
moments: [car, waiting, lying-down]
skills: [Sounds and letters, Memory]
benefits:
  - Joining spoken pieces is the same move used later to read a word.
  - The first piece has to stay in mind until the last arrives.
supplies: []
hazards: [W-car]
steps:
  - Announce in a flat voice that you need five words repaired.
  - Say "rain... bow" with a full second of silence in the middle. Ask your child what you meant.
  - Beep with joy when they get it. If they don't, say the pieces closer together.
  - Try "mon... key" and "pen... guin," then "di... no... saur" and "hel... i... cop... ter."
  - Get your own voice back and thank the mechanic. Let them break down next, for you to repair.
say:
  - Er... ror. Please... help.
  - Beep! Word repaired.
easier: Use words made of two little words, like "tooth... brush."
harder: Split short words into single sounds, like "sss... u... nnn."
olderChild: Be a second broken robot, and chop up the names of people the little one knows.
keywords: [phonics, oral blending, syllables, sound talk, robots]
