id: bubble-village
title: Bubble Village
emoji: 🏘️
summary: Land bubbles on a wet tray and join them into shining houses.
description: A bubble bursts on a dry tray, but on a wet one it settles into a dome. Your child can park one beside another and watch a wall form between them. The village needs constant rebuilding.
ageMin: 4
ageMax: 7
durationMin: 15
setupMin: 2
difficulty: medium
setting: indoor
playersMin: 2
playersMax: 3
mess: medium
adult: joins
moments: []
skills: [Building, Experimenting]
benefits:
  - Placing one dome against the next takes a builder's lightest touch.
  - Poking with a dry finger and a soapy one is a fair test.
supplies:
  - materialId: bubble-mix
    label: Bubble mix and a wand
  - materialId: tray
    label: A smooth, clean tray with a rim
  - materialId: towel
    label: A towel for drips
hazards: []
safetyNote: Keep the wand off lips and faces back from the tray, since popping bubbles can sting eyes.
steps:
  - Sit at a table with the tray on the towel. Smear two spoonfuls of bubble mix all over it, and hold the bottle yourself.
  - Have your child aim the wand down at the tray from a forearm's length away. One slow breath lands the first house.
  - Let them add a neighbor that touches it. Look from the side to find the wall they share.
  - Take turns building a row of cottages and one giant palace. Smear on more mix wherever it dries.
  - Dip a finger in the mix and slide it right inside a house for a visit.
  - Pop the village with one dry finger when you are done, and wipe up.
say:
  - That one has three rooms!
  - I can see colors sliding down the roof.
easier: Blow the bubbles yourself, wherever your child points.
harder: Get ten houses standing at once, before the first one pops.
olderChild: null
keywords: [bubbles, bubble domes, table bubbles, science, sensory]
