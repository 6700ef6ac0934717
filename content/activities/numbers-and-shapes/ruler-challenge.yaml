id: ruler-challenge
title: Ruler Challenge
emoji: 🎯
summary: Call a length and send your child to find a toy that matches it.
description: The ruler has to stay on the table, so the hunting is all done by eye. Then comes the moment of truth. Getting it exactly right feels like a bullseye.
ageMin: 6
ageMax: 7
durationMin: 15
setupMin: 2
difficulty: medium
setting: indoor
playersMin: 1
playersMax: 4
mess: low
adult: nearby
moments: [cooking]
skills: [Shapes and measuring, Counting]
benefits:
  - Lining things up with zero teaches how to read a ruler.
  - Working out how far off a find was is subtraction with a point.
supplies:
  - materialId: ruler
    label: A 30 cm (12 inch) ruler
  - materialId: toys
    label: A heap of about 15 toys of all sizes
hazards: [W-kitchen]
steps:
  - Put the toys on the floor in your sight, and the ruler on a table several steps away.
  - Call a length, such as 10 cm or 4 inches. Your child studies it on the ruler, then fetches a likely toy.
  - Have them line one end up with zero and read out the real length.
  - Award three points if it is within a finger's width, and one point if within three fingers.
  - Let them set their own targets from there, until they reach ten points.
say:
  - Start at the zero mark.
  - Was it too long or too short?
easier: Let them bring three toys and score the closest.
harder: Ask for two toys that reach the length when laid end to end.
olderChild: null
keywords:
  [measuring with a ruler, estimating, centimeters, inches, measuring hunt]
