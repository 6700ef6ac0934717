id: car-color-tally
title: Car Color Tally
emoji: 🚗
summary: Race two car colors against each other and keep score out loud.
description: Will red or blue get to five first? Everyone in the car spots for both sides, so it is the colors that win or lose. A dull stretch of traffic becomes a close finish.
ageMin: 4
ageMax: 7
durationMin: 10
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 5
mess: low
adult: joins
moments: [car]
skills: [Counting, Sorting and patterns, Memory]
benefits:
  - Adding one to a running score practices counting on.
  - Picking two colors out of the traffic is sorting at speed.
supplies: []
hazards: [W-car]
steps:
  - Ask your child to choose two car colors and guess which will reach five first.
  - Call out each one that passes. Parked cars count too.
  - Say both scores together after every find, like "red three, blue two."
  - Cheer the first color to five, then race it against a new one.
  - Name the champion color after three races.
say:
  - Four all! The next one takes it!
  - How many more does blue need?
easier: Count a single color up to five.
harder: Race to 20, with vans worth two points and trucks worth five.
olderChild: null
keywords: [counting cars, road trip, car journey, traffic survey, travel game]
