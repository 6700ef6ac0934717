id: the-counting-inspector
title: The Counting Inspector
emoji: 🧐
summary: Make bold claims about the room and let your child count to prove you wrong.
description: You are certain that this room has only two lights. The inspector checks from their seat and delivers the bad news. Each mistake costs you a silly fine.
ageMin: 4
ageMax: 7
durationMin: 10
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 4
mess: low
adult: leads
moments: [cooking, waiting]
skills: [Counting, Focus and self-control]
benefits:
  - Counting things that cannot be moved takes a plan, so none is counted twice.
  - Checking a claim with care keeps attention on one job.
supplies: []
hazards: [W-kitchen]
steps:
  - Seat your child somewhere low with a view of the room, and welcome the inspector.
  - Announce a wrong fact with pride, such as "this table has three legs."
  - Wait while they point, count and report the true number.
  - Pay a fine of their choice, like one fish face for each leg.
  - Try lights, doors, handles and pictures. Get one right now and then.
  - Ask whether the place has passed, and how many stars it gets.
say:
  - I know for a fact there are two doors.
  - Five? Please check again, Inspector.
easier: Choose things that come in fives or fewer.
harder: Ask for all the legs in the room, people included, and how far off your guess was.
olderChild: null
keywords: [counting hunt, how many, dinner time, estimating]
