id: mud-faces-on-trees
title: Mud Faces on Trees
emoji: 🌲
summary: Slap mud on a tree trunk and give it eyes, a nose and wild hair.
description: Rough bark grips mud surprisingly well. Your child models a face that stays to watch over the place until the next good rain.
ageMin: 3
ageMax: 7
durationMin: 20
setupMin: 3
difficulty: medium
setting: outdoor
playersMin: 1
playersMax: 5
mess: high
adult: nearby
moments: []
skills: [Drawing and creating, Hand control, Noticing nature]
benefits:
  - Tilting an eyebrow shows how small changes make a new expression.
  - Pinching out a nose works the thumbs and fingers.
  - Hunting for hair and teeth means looking closely at what has fallen.
supplies:
  - materialId: soil
    label: 2 handfuls of damp, sticky mud each
  - materialId: leaves
    label: A few fallen leaves
  - materialId: sticks
    label: Some finger-length twigs
    optional: true
hazards: [W-sun]
safetyNote: Dig away from animal droppings, cover any cuts, and choose a trunk with no vines on it.
steps:
  - Go out after rain and find a rough-barked tree far from traffic. Have your child squeeze some mud into a ball that holds together.
  - Tell them to press it onto the trunk at their own chest height, smearing the edges so it grips.
  - Let them poke two eyes, pinch a nose and scrape a mouth.
  - Send them to gather fallen leaves close by, to push in as hair or a beard.
  - Suggest a friend on the next trunk. Come over to be introduced before you head off to wash.
say:
  - Those eyebrows look very grumpy.
  - What has this tree seen today?
easier: Make the face flat on the ground, where nothing can drop off.
harder: Use a knot in the bark as the nose, and model lips and eyelids around it.
olderChild: null
keywords:
  [forest school, tree spirits, boggarts, nature art, mud play, messy play]
