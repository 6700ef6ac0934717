id: obstacle-course
title: Obstacle Course
emoji: 🚧
summary: Crawl, tiptoe and jump around a course made from cushions and towels.
description: Four quick stations in a loop turn one room into a gym. Once your child knows the route, they can run it again and again, then redesign it.
ageMin: 3
ageMax: 7
durationMin: 20
setupMin: 4
difficulty: medium
setting: indoor
playersMin: 1
playersMax: 4
mess: low
adult: nearby
moments: [energy]
skills: [Balance, Running and jumping, Memory]
benefits:
  - Going from a crawl to a narrow walk means finding their balance again each time.
  - Clearing a low hurdle trains a two-footed takeoff.
  - Running the stations in order means holding a route in mind.
supplies:
  - materialId: cushions
    label: 4 cushions
  - materialId: towel
    label: 2 bath towels
hazards: [W-space]
safetyNote: Play barefoot on carpet or a rug that grips. On a hard floor things slide, so go slowly and skip the timing.
steps:
  - Lay out a loop with three cushions in a row, one towel folded long and thin, and one rolled up. Set the last cushion apart.
  - Talk your child through it once. Crawl over the row, tiptoe along the thin towel, jump the roll and circle the last cushion.
  - Count aloud as they run it, and again as they try to beat their record.
  - Let them move the pieces to make a course of their own.
  - Run a last lap in which each piece gets put away as they pass it.
say:
  - Over, along, jump, around!
  - That was two counts faster.
easier: Begin with two stations and add one after every few laps.
harder: Run the course in reverse, starting over if a foot slips off the thin towel.
olderChild: null
keywords: [assault course, ninja, rainy day, indoor gym, gross motor]
