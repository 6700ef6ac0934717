id: egg-carton-snail-race
title: Egg Carton Snail Race
emoji: 🐌
summary: Shake the carton, peek inside, and move the snail whose number comes up.
description: A paper ball rattles around and picks which snail moves next. Your child runs the whole race and reports the news to you. The finished page is their first bar graph.
ageMin: 5
ageMax: 7
durationMin: 15
setupMin: 3
difficulty: easy
setting: indoor
playersMin: 1
playersMax: 3
mess: low
adult: nearby
moments: []
skills: [Counting, Focus and self-control]
benefits:
  - Reporting the race means reading numbers and working out how many more.
  - Marking a rival snail's move honestly takes some willpower.
supplies:
  - materialId: egg-carton
    label: A clean egg carton with no spills, or a small box with a lid
    alternatives: [small-boxes]
  - materialId: paper
    label: 3 sheets of paper
  - materialId: crayons
    label: A few crayons
    alternatives: [markers]
hazards: [W-small]
safetyNote: Play at a table, so the paper ball stays off the floor.
steps:
  - Write 1, 2 or 3 in each pocket, using each equally. In a box, draw three numbered stripes across the bottom.
  - Have your child draw three snails down one side of a page and number them. Each needs a row of five circles ahead.
  - Let them scrunch a palm-sized scrap of paper into a ball, shut it inside, and guess who will win.
  - Tell them to shake, set it down and peek. They color one circle for the snail whose number the ball is on.
  - Ask for a race report every few shakes. The first snail with five colored circles is the champion.
  - Let them draw a rematch on a new page, then throw the ball away.
say:
  - Who is in the lead now?
  - Number two is making a comeback!
easier: Draw the track yourself, with three circles for each snail.
harder: Race six snails with two balls, and report how far the leader is ahead.
olderChild: null
keywords: [egg box, number game, graphing, recycling, independent play]
