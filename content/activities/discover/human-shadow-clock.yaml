id: human-shadow-clock
title: Human Shadow Clock
emoji: 🕰️
summary: Trace your child's shadow once an hour and watch it swing around.
description: Your child stands in the very same footprints, yet their shadow has moved. Four quick tracings over three sunny hours make a human sundial. Guessing where the next one will fall is the game.
ageMin: 5
ageMax: 7
durationMin: 180
setupMin: 2
long: project
difficulty: medium
setting: outdoor
playersMin: 2
playersMax: 4
mess: medium
adult: joins
moments: []
skills: [Noticing nature, Shapes and measuring]
benefits:
  - The moving outline is proof that the Earth turns while we play.
  - Pacing out each shadow shows it growing or shrinking.
supplies:
  - materialId: chalk
    label: 2 or more colors of chalk
hazards: [W-sun]
safetyNote: Choose a patio or playground where no cars go. Have your child stand with their back to the sun.
steps:
  - Find paving that will stay sunny for three hours. Draw around your child's feet.
  - Trace their shadow while they stand tall, and write the time by its head. Let them give it a face.
  - Mark one guess each for where the head will be in an hour. Go and do something else.
  - Come back, fit the feet into the prints, and trace again in a new color. See whose guess was closer.
  - Repeat twice more, pacing along each shadow to compare lengths.
  - Walk around the finished clock together. If it stays dry, it will tell the time tomorrow too.
say:
  - Your feet didn't move, so what did?
  - This one is much shorter than you are.
easier: Trace only two shadows, one before lunch and one after.
harder: Draw a whole predicted outline, with the right length as well as the right direction.
olderChild: null
keywords: [sundial, shadows, shadow tracing, telling time, science, summer]
