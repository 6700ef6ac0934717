id: space-docking
title: Space Docking
emoji: 🛰️
summary: Touch palms, drift apart with eyes shut, and try to find each other again.
description: You are two spaceships that must link up in the dark. Missing by a whisker is funny, and a perfect docking feels like magic. You can only succeed together.
ageMin: 5
ageMax: 7
durationMin: 10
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
safetyNote: Move in slow motion, with flat hands at chest height. Peek whenever your child is stepping or turning.
steps:
  - Kneel facing your standing child and press both palms against theirs. This is docked.
  - Close your eyes together, drop your hands, and count to three. Float them up slowly until the palms meet.
  - Try level two, where your child takes one step back and then returns, eyes still shut.
  - Add one slow, full turn on the spot for level three. Freeze after a miss, and look at where you both ended up.
  - Talk over what would help, like soft beeps from the space station. Keep trying until you link up.
  - Finish with the airlock, which is a hug.
say:
  - Station to shuttle, come in slowly.
  - What should we try differently?
easier: Keep your own eyes open and move your hands to meet theirs.
harder: Dock in total silence, using just one palm each.
olderChild: null
keywords: [cooperative game, trust game, teamwork, space, astronauts]
