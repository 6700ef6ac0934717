id: flying-teddy
title: Flying Teddy
emoji: 🧸
summary: Hold a towel between you, launch a teddy and catch it again.
description: A towel makes a parachute just the right size for two. Teddy starts with a nervous jiggle and ends up turning flips, with plenty of crash landings.
ageMin: 2
ageMax: 6
durationMin: 10
setupMin: 1
difficulty: easy
setting: either
playersMin: 2
playersMax: 4
mess: low
adult: joins
moments: [energy]
skills: [Throwing and catching, Playing together]
benefits:
  - Moving under a falling teddy teaches where things will come down.
  - A good launch only happens when you both move at once.
supplies:
  - materialId: towel
    label: A bath towel
    alternatives: [pillowcase]
  - materialId: stuffed-animals
    label: A light teddy with no hard parts
hazards: [W-space]
safetyNote: Flick upward, never toward yourself, so the towel does not jerk your child's arms.
steps:
  - Kneel and hold two corners of the towel. Give your child the other end and lay the teddy in the dip.
  - Jiggle it gently to warm up the pilot.
  - Lower the towel together, count down from three and raise it fast. Try to catch the teddy in it again.
  - Send your child running to the rescue after each crash, then launch a bit higher.
  - Bring the pilot in to land by lowering the towel slowly to the floor.
say:
  - Down, down, down, and up!
  - Teddy did a flip!
easier: Just flap the towel until the teddy bounces off.
harder: Go for five catches in a row without a crash.
olderChild: Take one corner, call the countdown and give each of Teddy's stunts a name.
keywords: [parachute games, teddy bear, blanket toss, teamwork]
