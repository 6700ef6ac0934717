id: drop-race
title: Drop Race
emoji: 🍃
summary: Drop two things at once and see which one reaches the floor first.
description: A sock beats a sheet of paper every time. Then your child scrunches that same paper, and suddenly it is a tie. After that, they will want to race every shape they can make.
ageMin: 3
ageMax: 6
durationMin: 10
setupMin: 1
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 3
mess: low
adult: joins
moments: [lying-down]
skills: [Experimenting, Shapes and measuring]
benefits:
  - Changing only the paper's shape shows that air slows things down.
  - Your child compares wide with narrow and fast with slow.
supplies:
  - materialId: paper
    label: 4 sheets of scrap paper
    alternatives: [newspaper]
  - materialId: socks
    label: A rolled pair of socks
hazards: []
safetyNote: Feet stay on the floor for every drop, however much your child wants more height.
steps:
  - Lie on the floor to judge the finish. Have your child stand and hold out the socks and a flat sheet.
  - Call the drop and announce which landed first. Run it again in case that was luck.
  - Ask them to squash the sheet into a tight ball for a rematch. Listen for both landing together.
  - Leave them the other sheets to fold, twist or tear into new racers.
  - End with a final for the slowest fall, and have them flutter to the floor like the champion.
say:
  - That one swished from side to side.
  - How could you help the paper go faster?
easier: Drop one thing at a time and say plop or swish as it falls.
harder: Make a racer that stays up long enough for three claps.
olderChild: Tear a thin strip that spins as it falls, and race it against the little one's best.
keywords: [gravity, falling, science, experiment, air]
