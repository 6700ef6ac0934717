id: dorodango-mud-balls
title: Dorodango Mud Balls
emoji: 🌑
summary: Turn a handful of mud into a ball as smooth as an egg.
description: Children in Japan make these mud dumplings on the playground and guard them like treasure. It takes squeezing, resting and lots of gentle rubbing.
ageMin: 5
ageMax: 7
durationMin: 90
setupMin: 2
long: project
difficulty: hard
setting: outdoor
playersMin: 2
playersMax: 5
mess: high
adult: joins
moments: []
skills: [Hand control, Focus and self-control]
benefits:
  - Hands learn to switch from a hard squeeze to the lightest stroke.
  - A ball that slowly gets smoother makes patience feel worthwhile.
supplies:
  - materialId: soil
    label: 4 handfuls of fine, dry soil each
  - materialId: water
    label: A cup of water
  - materialId: socks
    label: An old, soft sock each
    alternatives: [washcloth]
hazards: [W-sun]
safetyNote: Use plain ground soil, not potting mix. Sprinkle it low down, away from faces.
steps:
  - Pick the lumps out of the soil and set half aside. Wet the rest a little at a time until it clumps.
  - Help your child squeeze two plum-sized balls, so one is a spare. Pass them from palm to palm until firm and round.
  - Sprinkle dry soil over each ball and stroke it off with a thumb. Repeat until the outside stops feeling sticky.
  - Rest the balls on the sock in the shade for 40 minutes while you play nearby.
  - Pat a palm on the dry soil and rub that fine coating all over. Smooth any crack with a damp fingertip.
  - Buff very lightly with the clean side of the sock. Some soils begin to shine, and others turn velvety.
  - Find your treasures a safe place to dry overnight.
say:
  - Hold it like a baby bird.
  - Can you feel any bumps left?
easier: Form the firm core yourself, and let your child do the sprinkling.
harder: Rub and buff again tomorrow to try for a real gleam.
olderChild: null
keywords: [mud dumplings, japan, mud play, backyard, messy play]
