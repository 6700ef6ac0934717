id: beep-beep-boing
title: Beep, Beep, Boing
emoji: 🔔
summary: Repeat three funny noises until your child knows what comes next.
description: Two beeps and a boing, over and over, make a pattern that even a toddler can hear. Once they expect the boing, a quack in its place is very funny. It takes only voices, so it works in the car.
ageMin: 1
ageMax: 4
durationMin: 5
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 4
mess: low
adult: leads
moments: [car, cooking]
skills: [Sorting and patterns, Memory]
benefits:
  - Expecting the next noise is how a child first notices a pattern.
  - Laughing at a wrong ending shows they remember the right one.
supplies: []
hazards: [W-car, W-kitchen]
safetyNote: In the kitchen, buckle a toddler into a high chair first, so your voice does not draw them underfoot.
steps:
  - Say "beep, beep, boing" five times at a steady pace. Make the boing long and wobbly.
  - Stop after the two beeps on the sixth time. Boing as soon as your child makes any sound.
  - Slip in a quack where the boing belongs. Act shocked, then get it right.
  - Try a new set, such as "tick, tick, moo." Slow it down until your noise machine runs out.
say:
  - Beep, beep...
  - Quack? No!
  - Boing!
easier: Swap between just two noises and leave out the mistakes.
harder: Let your child pick the noises and keep the pattern going alone.
olderChild: Take charge of the last noise, and choose when to surprise the little one with a wrong one.
keywords: [sound patterns, silly noises, what comes next, road trip]
