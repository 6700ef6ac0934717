id: yogurt-splat-tray
title: Yogurt Splat Tray
emoji: 🥣
summary: Pat, smear and squelch cold yogurt all over a tray.
description: This is messy play for a child who still licks everything. The yogurt is cold, it slides, and it makes a wonderful smack. Plan it for just before a change of clothes.
ageMin: 1
ageMax: 2
durationMin: 10
setupMin: 2
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 3
mess: high
adult: joins
moments: []
skills: [Using the senses, Experimenting]
benefits:
  - Cold, slippery fingers give your child a new feeling to get used to.
  - A hard pat splashes farther than a soft one, and they notice.
supplies:
  - materialId: yogurt
    label: 4 big spoonfuls of plain yogurt, dairy or dairy-free
  - materialId: tray
    label: A clean tray with a rim
  - materialId: towel
    label: An old towel
hazards: [W-eat]
safetyNote: Yogurt makes floors slippery. Wipe your child's feet before they get up.
steps:
  - Spread the towel on the floor and sit your child on it, sleeves up. Plop the yogurt onto the tray in four blobs.
  - Poke one blob with your finger, then wait for them to try. Licking is fine.
  - Press a flat palm in and lift it fast to make a squelch. Leave the rest of the smearing to them.
  - Scrape it into one last hill to flatten, then wipe hands and feet on the towel.
say:
  - Brr, chilly!
  - Pat, pat, splat.
easier: Let a child who dislikes sticky hands push your finger through it instead.
harder: Tilt the tray and have them stop a sliding blob before it reaches the edge.
olderChild: Pile up yogurt mountains as fast as the little one can flatten them.
keywords: [messy play, sensory, tuff tray, yoghurt, food play]
