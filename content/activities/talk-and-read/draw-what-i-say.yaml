id: draw-what-i-say
title: Draw What I Say
emoji: 🗣️
summary: Your child describes a hidden picture while you try to copy it.
description: They said three legs, but they never said where. Comparing the two drawings gets a big laugh and shows which words were missing.
ageMin: 5
ageMax: 7
durationMin: 15
setupMin: 1
difficulty: medium
setting: either
playersMin: 2
playersMax: 5
mess: low
adult: joins
moments: [waiting]
skills: [Talking and listening, Shapes and measuring]
benefits:
  - Your child learns that a listener cannot see what is in their head.
  - Words for size, shape and position suddenly become useful.
supplies:
  - materialId: paper
    label: A sheet of paper each
  - materialId: crayons
    label: A crayon or pencil each
    alternatives: [pencil]
hazards: []
steps:
  - Turn away while your child draws a simple alien and shields it with an arm.
  - Ask them to tell you how to draw it, one part at a time. No pointing!
  - Draw just what you hear. Ask "How big?" or "Where?" only when you are really lost.
  - Put the pictures side by side on a count of three. Find what matches and what went funny.
  - Flip the pages and swap jobs for a last round.
say:
  - A round head. Is it big or tiny?
  - Oh, the eyes go on top!
easier: Let your child watch you draw and correct you as you go.
harder: Allow no questions, so every detail has to be in the directions.
olderChild: null
keywords: [describe and draw, barrier game, listening game, aliens, restaurant]
