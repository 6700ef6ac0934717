id: count-to-ten-together
title: Count to Ten Together
emoji: 🔟
summary: Anyone can say the next number, but two voices at once sends you back to one.
description: There are no turns and no signals, so you have to sense when to speak. The crashes are funny and nobody's fault. Reaching ten feels like reading each other's minds.
ageMin: 5
ageMax: 7
durationMin: 10
setupMin: 0
difficulty: hard
setting: either
playersMin: 3
playersMax: 8
mess: low
adult: joins
moments: [car, waiting, lying-down]
skills: [Playing together, Focus and self-control]
benefits:
  - The family succeeds only by leaving room for every voice.
  - Your child has to hold a number back when someone else draws breath.
supplies: []
hazards: [W-car]
steps:
  - Tell your child and the others that the team must count to ten. Nobody may say two numbers in a row.
  - Say one, then wait. Anyone can say two, whenever it feels right.
  - Groan happily and start over if two people speak together. Pointing and planning an order are both against the rules.
  - Take one slow breath as a team before each new try, and remember your record.
  - Say ten all together when you get there, as the victory cheer.
say:
  - Crash! Back to the start.
  - Seven is our best yet.
easier: Aim for five, and let your child always begin.
harder: Go for twenty, or count backward from ten.
olderChild: null
keywords: [cooperative game, teamwork, group game, dinner table, road trip]
