id: tape-tightrope
title: Tape Tightrope
emoji: 🎪
summary: Walk a line of tape as if it were a circus wire high above the crowd.
description: A strip on the floor feels thrilling once you start gasping at the wobbles. Each crossing adds a new trick to the act.
ageMin: 3
ageMax: 6
durationMin: 10
setupMin: 1
difficulty: easy
setting: indoor
playersMin: 1
playersMax: 4
mess: low
adult: nearby
moments: []
skills: [Balance, Imagination]
benefits:
  - Walking one foot in front of the other teaches arms to help with balance.
  - Picturing the crowd far below turns practice into a show.
supplies:
  - materialId: tape
    label: About 3 m (10 feet) of masking tape
hazards: [W-space]
steps:
  - Press the tape along the floor with one sharp bend in the middle.
  - Announce your child by a grand circus name. Have them cross with arms out, every step on the line.
  - Add one trick each time. Try sideways, on tiptoe, with a turn at the bend, or crouching to touch the wire.
  - Let them work out an act of their own. Anyone who slips lands in the net and steps back on.
  - Applaud the final show, then let them peel up the wire and hand it to you.
say:
  - The crowd is holding its breath!
  - Eyes on the far end.
easier: Lay two strips side by side, one for each foot.
harder: Cross backward, with the toe touching the heel at every step.
olderChild: Start from the other end, meet the little one in the middle, bow, then back up along the wire.
keywords: [balance beam, circus, walk the line, rainy day]
