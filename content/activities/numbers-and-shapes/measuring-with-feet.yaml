id: measuring-with-feet
title: Measuring With Feet
emoji: 🦶
summary: Dash for one second, then measure the trip back heel to toe.
description: How far can your child get in one second? They guess the distance in their own feet, then wobble back to check. Crawling and going backward set records of their own.
ageMin: 4
ageMax: 7
durationMin: 10
setupMin: 0
difficulty: medium
setting: outdoor
playersMin: 2
playersMax: 5
mess: low
adult: joins
moments: []
skills: [Shapes and measuring, Counting, Balance]
benefits:
  - Guessing a distance and checking it makes the next guess closer.
  - Walking heel to toe takes steady balance.
supplies: []
hazards: [W-sun]
safetyNote: Use open, level grass away from traffic, and check it for holes first.
steps:
  - Stand still to mark the start. Have your child run from "go" until you call "stop" a second later.
  - Ask them to guess how many of their feet will fit between you.
  - Count aloud for them as they walk back, each heel touching the other toe.
  - Set records for crawling, jumping and walking backward, with three seconds for each.
  - Measure the last trip with your own feet too. Wonder together why your number is smaller.
say:
  - Heel to toe, no gaps.
  - Nineteen! That's a new record.
  - Why did I only get twelve?
easier: Measure in giant steps so the numbers stay small.
harder: Name a distance, like 25 of their feet, and have them try to stop exactly there.
olderChild: null
keywords: [estimating, pigeon steps, distance, heel to toe, backyard]
