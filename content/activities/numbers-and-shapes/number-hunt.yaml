id: number-hunt
title: Number Hunt
emoji: 🔢
summary: Walk the neighborhood to find the numbers one to ten, in order.
description: Numbers are on doors, signs and buses, but never the one you need. Hunting them in order turns a plain walk into a quest. The way home is a countdown.
ageMin: 5
ageMax: 7
durationMin: 35
setupMin: 0
difficulty: easy
setting: outdoor
playersMin: 2
playersMax: 3
mess: low
adult: joins
moments: []
skills: [Counting, Sorting and patterns]
benefits:
  - Picking out numerals in many styles makes them easy to read anywhere.
  - Guessing the next house number reveals the odd and even pattern.
supplies: []
hazards: [W-road, W-sun]
steps:
  - Set off hand in hand and look for a 1. It can be part of a longer number.
  - Hunt for a 2 next, then a 3. Each door or sign may be used only once.
  - Let your child choose which way to turn when a number won't show up.
  - Pause by a row of houses. Read three door numbers and guess the fourth before you reach it.
  - Turn around at 10, and hunt back down to a zero before you get home.
say:
  - Sevens everywhere, and we need a six!
  - Where else do numbers live?
easier: Look only for the number of your child's age, and count the finds.
harder: Go on to 20, adding digits together to make the ones you can't find.
olderChild: null
keywords: [number walk, house numbers, scavenger hunt, number recognition]
