id: dots-and-boxes
title: Dots and Boxes
emoji: 🔲
summary: Join dots one line at a time, and claim each square you close.
description: Nothing seems to happen for a while, and then someone gobbles five boxes in one turn. It is just long enough to last until the food arrives.
ageMin: 6
ageMax: 7
durationMin: 15
setupMin: 1
difficulty: medium
setting: either
playersMin: 2
playersMax: 3
mess: low
adult: joins
moments: [waiting]
skills: [Problem solving, Focus and self-control]
benefits:
  - Asking what a line gives away is thinking one move ahead.
  - Scanning the whole grid before drawing heads off a hasty move.
supplies:
  - materialId: paper
    label: A piece of paper
  - materialId: pencil
    label: A pencil
    alternatives: [crayons]
hazards: []
safetyNote: Play sitting down, and pack the pencil away before anyone walks off.
steps:
  - Mark four rows of four dots, about two fingers apart.
  - Take turns drawing one short line between neighboring dots, across or down. Your child goes first.
  - Write your initial in a box if you draw its fourth side, no matter who drew the others. Then you must draw another line.
  - Point out, once it has happened, that a third side hands the box to the next player.
  - Add up the initials when all nine boxes are taken. Whoever has fewer starts the rematch.
say:
  - I can see a box with three sides.
  - Oh no, you're getting the whole row!
easier: Use three rows of three dots.
harder: Use six rows of six, and look for the shortest chain to give away.
olderChild: null
keywords: [squares, pen and paper, restaurant, flight, strategy games]
exceptions:
  - word: box
    reason: The boxes are squares drawn on paper.
