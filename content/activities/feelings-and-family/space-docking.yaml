id: space-docking
title: Space Docking
emoji: 🛰️
summary: Touch palms, drift apart, and help your child find you again with their eyes shut.
description: You are the space station, and your child is a shuttle docking in the dark. Missing by a whisker is funny, and a perfect link feels like magic. The hardest level takes teamwork.
ageMin: 5
ageMax: 7
durationMin: 5
setupMin: 1
difficulty: hard
setting: either
playersMin: 2
playersMax: 2
mess: low
adult: joins
moments: []
skills: [Playing together, Balance]
benefits:
  - Each miss gets the two of you agreeing on a better plan.
  - Turning without looking makes the body keep track of where it is.
supplies: []
hazards: [W-space]
safetyNote: Keep your own eyes open throughout. Your child moves in slow motion, with flat hands at chest height.
steps:
  - Kneel facing your standing child and press both palms against theirs. This is docked.
  - Hold your hands still while they shut their eyes and drop their arms. Count to three as they float back up to find you.
  - Try level two, where your child takes one step back and then returns, eyes still shut.
  - Add one slow, full turn on the spot for level three. Freeze after a miss, and look at where you both ended up.
  - Talk over what would help, like soft beeps from the space station. Keep trying until you link up.
  - Finish with the airlock, which is a hug.
say:
  - Station to shuttle, come in slowly.
  - What should we try differently?
easier: Drift your hands over to meet theirs.
harder: Dock in total silence, using just one palm each.
olderChild: null
keywords: [cooperative game, trust game, teamwork, space, astronauts]
