id: guess-the-next-page
title: Guess the Next Page
emoji: 🔮
summary: Hold the page shut and make your predictions before you peek.
description: Every page turn becomes a small bet. Sometimes your child outguesses the author, and sometimes their idea is better than the real one.
ageMin: 4
ageMax: 7
durationMin: 15
setupMin: 1
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 4
mess: low
adult: leads
moments: [bedtime, lying-down]
skills: [Stories, Problem solving]
benefits:
  - Predicting keeps your child thinking about what characters want.
  - They back up a hunch with evidence from the picture.
supplies:
  - materialId: picture-books
    label: A picture book that is new or half forgotten
hazards: []
safetyNote: Skim a new book first for anything that might frighten your child at bedtime.
steps:
  - Study the cover together, and each say what you think will go wrong in this story.
  - Read until something is about to happen. Put your hand flat on the page.
  - Hear your child's guess and what gave them the idea. Make a wildly different guess of your own.
  - Let them lift one corner for a peek, then turn it all the way.
  - Stop like this only three or four times, so the story keeps moving.
  - Vote at the end on whose version you liked most, yours or the author's.
say:
  - Look at her face. What is she planning?
  - The book fooled us both!
easier: Give two possible next events, one of them very silly.
harder: Stop halfway and have your child tell a full ending before you read on.
olderChild: null
keywords:
  [what happens next, predicting, reading together, bedtime story, story time]
