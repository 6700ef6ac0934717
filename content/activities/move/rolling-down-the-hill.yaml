id: rolling-down-the-hill
title: Rolling Down the Hill
emoji: 🌀
summary: Stretch out long at the top of a grassy bank and roll to the bottom.
description: Sky, grass, sky, grass, and then the whole world keeps turning. Going straight is much trickier than it looks, and every ride costs a run back up.
ageMin: 3
ageMax: 7
durationMin: 15
setupMin: 2
difficulty: easy
setting: outdoor
playersMin: 1
playersMax: 5
mess: low
adult: nearby
moments: [energy]
skills: [Balance, Running and jumping]
benefits:
  - Turning over and over, then standing, exercises the sense of balance.
  - Dashing uphill for another ride builds strong legs.
supplies: []
hazards: [W-sun]
safetyNote: Use a short, gentle slope with open grass below, far from traffic and water. Roll one at a time, and check for ticks later.
steps:
  - Walk the slope first, looking for anything hard, sharp or smelly. Wait at the bottom.
  - Have your child lie across the slope, halfway up, with legs straight and arms above their head.
  - Tell them to tip over and let the hill do the rest.
  - Let them lie still until the sky stops moving. Then they can run back up and start higher.
  - Try one last roll aimed right at your feet, and see where it really ends.
say:
  - Long and straight, like a log.
  - You ended up way over there!
easier: Roll on flat grass first, with a nudge at the hip.
harder: Brake halfway down, hold for three counts, then roll on.
olderChild: null
keywords: [roly-poly, log roll, park, dizzy, summer]
