id: simon-says
title: Simon Says
emoji: 🗣️
summary: Obey every order that starts with Simon says, and ignore all the rest.
description: The body wants to move before the ears have checked. Nobody sits out in this version, and you can run it with your voice alone.
ageMin: 5
ageMax: 7
durationMin: 10
setupMin: 0
difficulty: medium
setting: either
playersMin: 2
playersMax: 10
mess: low
adult: leads
moments: [energy, lying-down]
skills: [Focus and self-control, Talking and listening]
benefits:
  - Checking before acting is the heart of self-control.
  - Two small words change everything, so the whole sentence gets heard.
supplies: []
hazards: [W-space]
steps:
  - Tell your child that an order only counts if it begins with "Simon says."
  - Give three or four real ones in a row, like "Simon says run in place." Have them touch their toes, flap and wobble too.
  - Drop in one without the magic words, in just the same voice.
  - Award your child a point for ignoring it. If they move, Simon gets the point.
  - Speed up, and play to five points. Then let them be Simon, and do what you can from where you are.
say:
  - Simon says flap. Okay, you can stop now.
  - Still flapping! I can't fool you.
easier: Say the trick orders in a squeaky voice as a hint.
harder: Say one action while you do another, such as calling nose and touching your ear.
olderChild: null
keywords: [listening games, party games, following directions, rainy day]
