id: leaning-lap-tower
title: Leaning Lap Tower
emoji: 🗼
summary: Tilt your knees a little and feel your child tip themselves upright again.
description: Your child is a tall tower, and your lap is shaky ground. It gives a restless toddler something to do with their whole body, all in one seat.
ageMin: 1
ageMax: 2
durationMin: 5
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 2
mess: low
adult: leads
moments: [waiting]
skills: [Balance, Playing together]
benefits:
  - Coming back upright after a tilt works the muscles that stop a fall.
  - Small surprises in your arms build trust.
supplies: []
hazards: []
safetyNote: Keep both hands around their ribs, move smoothly and sit back from table edges.
steps:
  - Sit your child across both your thighs, face to face. Hold them loosely around the ribs.
  - Raise one heel slowly, so they tilt. Stay there until they straighten up by themselves.
  - Level out, pause, then raise the other heel. Mix up the order so they cannot guess.
  - Raise both heels at last, and let the tower topple softly onto your chest.
say:
  - Leaning, leaning.
  - Tall again!
  - Timber!
easier: Hold them snugly and make the tilt barely there.
harder: Ask them to keep both hands on their head as a pointy roof.
olderChild: Point to the side that should rise next, and lean that way like a second tower.
keywords: [lap games, waiting room, wobble, baby games]
