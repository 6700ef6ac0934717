id: snow-prints
title: Snow Prints
emoji: ❄️
summary: Press hands, feet and a cup into fresh snow and see what they leave.
description: Snow creaks when you push it and remembers whatever touched it. Every lift reveals a new shape. A patch the size of a doormat is plenty.
ageMin: 1
ageMax: 4
durationMin: 15
setupMin: 5
difficulty: easy
setting: outdoor
weather: snow
playersMin: 2
playersMax: 4
mess: medium
adult: joins
moments: []
skills: [Noticing nature, Experimenting]
benefits:
  - Your child finds out that snow squashes, holds a shape and melts.
  - Trying one thing after another shows that each leaves its own mark.
supplies:
  - materialId: plastic-cups
    label: A plastic cup or bowl, as a stamp
    alternatives: [plastic-bowls]
hazards: [W-sun]
safetyNote: Dress in warm layers and mittens, and stay clear of ice, traffic and snowy roofs. Go in once hands feel cold.
steps:
  - Crouch by clean, fresh snow with your child against your knee. Press your hand in, then wait for theirs.
  - Lay your stamp rim down on the snow and push together. Lift it slowly to reveal the print.
  - Stamp a whole row, adding a foot and an elbow. Let your child swipe them away and start over.
  - Put a pinch of snow on your bare palm and watch it turn to a drip. Go in and warm up.
say:
  - Push, push, crunch.
  - Look, circles!
  - Cold snow!
easier: Hold your child on your hip and pat the snow on top of a bench.
harder: Make a print while they look away, and have them work out what made it.
olderChild: Invent a monster footprint and stamp a trail of them around the little one.
keywords: [snow play, winter, snow day, footprints, weather]
