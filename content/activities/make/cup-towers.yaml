id: cup-towers
title: Cup Towers
emoji: 🥤
summary: Stack upside-down cups into a pyramid, then send it clattering.
description: Cups go up fast and come down with a wonderful racket. Each new row makes the last cup harder to place.
ageMin: 3
ageMax: 7
durationMin: 10
setupMin: 1
difficulty: medium
setting: indoor
playersMin: 1
playersMax: 3
mess: low
adult: nearby
moments: [cooking]
skills: [Building, Focus and self-control]
benefits:
  - Bridging each gap shows why a tall tower needs a wide base.
  - Placing the top cup calls for slow, calm hands.
supplies:
  - materialId: plastic-cups
    label: 6 to 15 light plastic cups of one size
hazards: [W-kitchen]
steps:
  - Pick a patch of hard floor where rolling cups won't get under your feet.
  - Have your child set three cups upside down in a row, almost touching.
  - Tell them to bridge the gaps with two more, then crown it with one.
  - Let them pull out a bottom cup and see what falls. Rebuild wider, or try a tower that goes rim to rim.
  - Count out loud while they slide all the cups back into a single stack.
say:
  - Steady, steady. One more to go.
  - Which cup is holding up the most?
easier: Make lots of tiny towers with two cups below and one on top.
harder: Build a six-cup pyramid and nest it again before you can count to ten.
olderChild: null
keywords: [cup stacking, pyramid, speed stacking, engineering, independent play]
