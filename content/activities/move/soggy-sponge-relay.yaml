id: soggy-sponge-relay
title: Soggy Sponge Relay
emoji: 🧽
summary: Sprint with a dripping sponge and wring it out until the cup is full.
description: The sponge leaks the whole way, so speed really matters. It is a cooling game for a warm day, with a finish line you can watch rising.
ageMin: 3
ageMax: 7
durationMin: 10
setupMin: 2
difficulty: easy
setting: outdoor
playersMin: 2
playersMax: 4
mess: medium
adult: joins
moments: [energy]
skills: [Running and jumping, Hand control]
benefits:
  - Shuttle runs teach a child to speed up and pull up short.
  - Wringing out the last drops strengthens their grip.
supplies:
  - materialId: sponge
    label: A clean sponge for each runner
    alternatives: [washcloth]
  - materialId: water-tray
    label: A tray with 2 cm (three quarters of an inch) of water
  - materialId: plastic-cups
    label: A wide plastic cup
    alternatives: [measuring-cup]
hazards: [W-sun]
safetyNote: Run on grass, and move the lane over if it gets slick.
steps:
  - Put the tray on the grass and stand the cup eight big steps away.
  - Soak your sponges, then dash to the cup side by side.
  - Squeeze hard over the cup and check the level. Race back for more.
  - Carry the sponge a new way each trip, such as behind your back or over your head.
  - Let your child pour each full cup on your toes. Stop after five cups, and tip out the tray.
say:
  - It's dripping! Run!
  - Nearly at the top. Maybe two more trips.
easier: Move the cup to three steps away and hold it for them.
harder: Count the trips it took, then try to fill it in one fewer.
olderChild: null
keywords: [water games, summer, backyard, hot day, relay race]
