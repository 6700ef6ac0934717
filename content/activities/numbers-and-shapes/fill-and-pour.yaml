id: fill-and-pour
title: Fill and Pour
emoji: 🛁
summary: Fill a big bowl one little cup at a time, then tip out a waterfall.
description: Each cupful brings the bowl closer to the top. When it is full at last, the whole lot comes down on two small knees. Filling and pouring never gets old.
ageMin: 1
ageMax: 3
durationMin: 10
setupMin: 1
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 3
mess: low
adult: joins
moments: [bath]
skills: [Shapes and measuring, Hand control]
benefits:
  - Watching the level climb gives meaning to empty, more and full.
  - Aiming a pour takes a steady turn of the wrist.
supplies:
  - materialId: bath
    label: A shallow, warm bath
  - materialId: plastic-cups
    label: A small plastic cup
    alternatives: [measuring-cup]
  - materialId: plastic-bowls
    label: A plastic bowl that holds about 4 cupfuls
hazards: []
steps:
  - Seat your child in the bath and hold the empty bowl in front of them.
  - Scoop one cupful into the bowl, then pass them the cup. Move the bowl to catch whatever they pour.
  - Peer inside together after each pour. Keep asking for more until it brims.
  - Tip it slowly over their knees. Show them the empty bowl, and let the last waterfall end the bath.
say:
  - More, please!
  - Full!
  - Empty again.
easier: Do the scooping yourself and let your child push the full bowl over.
harder: Ask for exactly three cupfuls and count them in together.
olderChild: Hold the bowl for the little one, and tip it over your own toes when it brims.
keywords: [filling and pouring, water play, capacity, sensory, bath time]
