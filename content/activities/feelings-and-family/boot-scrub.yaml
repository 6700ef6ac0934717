id: boot-scrub
title: Boot Scrub Surprise
emoji: 👢
summary: Scrub the family's muddy boots, then hide a surprise in each clean pair.
description: In Germany, children polish their boots for Saint Nicholas and find a treat inside next morning. This version works on any muddy day. Your child does both the shining and the surprising.
ageMin: 3
ageMax: 7
durationMin: 25
setupMin: 3
difficulty: easy
setting: outdoor
playersMin: 2
playersMax: 4
mess: medium
adult: joins
moments: []
skills: [Helping and self-care, Playing together]
benefits:
  - Your child sees that looking after things makes them good as new.
  - Planning a surprise means thinking about who will find it.
supplies:
  - materialId: shoes
    label: 2 or 3 pairs of dirty boots or wipe-clean shoes
  - materialId: water-tray
    label: A tray with a finger's width of water
  - materialId: washcloth
    label: An old washcloth
  - materialId: paper
    label: A sheet of paper
hazards: [W-sun]
safetyNote: Check the soles yourself first for anything sharp or foul, and wash hands at the end.
steps:
  - Line up the boots outside. Let your child clap each pair together, low down, to knock off the lumps.
  - Stand one boot in the tray and have them scrub from top to toe. Compare it with its dirty twin.
  - Work along the row together, then tip out the brown water.
  - Tear a rough paper heart for each owner. Your child presses a kiss on each and tucks it in a boot.
  - Park the boots by the door. Slip a heart into your child's pair when they are not looking.
say:
  - I forgot these were red!
  - What will they say when they find it?
easier: Put your hand inside the boot and hold it steady while they wipe.
harder: Challenge them to clear every groove in the sole.
olderChild: null
keywords: [cleaning shoes, wellies, chores, st nicholas, germany, christmas]
