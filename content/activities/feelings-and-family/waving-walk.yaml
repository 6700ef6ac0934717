id: waving-walk
title: Waving Walk
emoji: 👋
summary: Go around the block waving, and see who waves back.
description: A small wave can light up a grown stranger, and toddlers love having that power. Neighbors and mail carriers are good bets. When nobody is around, the trees wave too.
ageMin: 1
ageMax: 3
durationMin: 15
setupMin: 2
difficulty: easy
setting: outdoor
playersMin: 2
playersMax: 4
mess: low
adult: leads
moments: []
skills: [Playing together, Talking and listening]
benefits:
  - Friendly replies help your child feel at home in the neighborhood.
  - A wave is a whole message, even before words come.
supplies: []
hazards: [W-sun, W-road]
steps:
  - Wave goodbye to your door, with your child in your arms, in a stroller or holding your hand.
  - Spot someone coming and wave first. Give your child time to copy, and let them just watch if they prefer.
  - Celebrate each wave you get back with a squeeze and a ding. In the gaps, greet dogs and swaying branches.
  - Loop home and finish with a big wave to each other, nose to nose.
say:
  - Hello, neighbor!
  - They waved back!
easier: Wave at your own reflections in a store front, which always answer.
harder: Try a new style each time, like one finger, a floppy hand or a royal wave.
olderChild: Keep count of the waves you and the little one collect, and aim for a family record.
keywords: [saying hello, shy, neighbors, stroller, social skills]
