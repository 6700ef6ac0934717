id: papel-picado-banner
title: Papel Picado Banner
emoji: 🎊
summary: Fold, snip and unfold lacy flags for a Mexican-style banner.
description: Cut-paper flags flutter over parties all across Mexico. A few small snips open into a whole row of patterns, just as paper snowflakes do.
ageMin: 5
ageMax: 7
durationMin: 35
setupMin: 2
difficulty: medium
setting: indoor
playersMin: 2
playersMax: 5
mess: medium
adult: joins
moments: []
skills: [Hand control, Shapes and measuring]
benefits:
  - Making two cuts meet takes real scissor steering.
  - Unfolding shows how half a shape becomes a whole one.
supplies:
  - materialId: paper
    label: 6 half sheets of thin, bright paper
    alternatives: [newspaper]
  - materialId: scissors
    label: Blunt children's scissors
  - materialId: string
    label: 2 m (6 feet) of string
  - materialId: tape
    label: Masking tape
hazards: []
steps:
  - Fold a half sheet so its short edges meet. Fold it again the same way, making a narrow strip.
  - Have your child snip small triangles out of both long sides. Leave gaps between them, and a thumb's length uncut at the top.
  - Trim the bottom into a point or a curve.
  - Guess what it will look like, then let them open it slowly.
  - Make five more flags, trying half circles and thin slits.
  - Lay the string on the table. Fold the top of each flag over it and tape it down.
  - Hang the banner yourself, high on a wall, and sweep up the confetti together.
say:
  - Your triangle turned into a diamond!
  - What are we celebrating today?
easier: Fold just once, so there is less to cut through.
harder: Work out what to snip to get hearts or a face.
olderChild: null
keywords:
  [
    mexico,
    bunting,
    paper snowflakes,
    day of the dead,
    party decorations,
    scissor skills,
  ]
