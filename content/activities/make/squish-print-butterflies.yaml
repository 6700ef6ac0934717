id: squish-print-butterflies
title: Squish-Print Butterflies
emoji: 🦋
summary: Blob paint on half a page, fold it, and open a pair of wings.
description: Your child can feel the paint spreading inside the fold but cannot see it yet. Opening the page gets a gasp nearly every time.
ageMin: 3
ageMax: 6
durationMin: 15
setupMin: 2
difficulty: easy
setting: indoor
playersMin: 1
playersMax: 4
mess: high
adult: nearby
moments: []
skills: [Drawing and creating, Shapes and measuring]
benefits:
  - Each print gives your child ideas for where to put the next blobs.
  - Finding the twin of every spot is a first look at symmetry.
supplies:
  - materialId: paper
    label: 4 sheets of paper
  - materialId: paint
    label: 3 colors of non-toxic washable paint
  - materialId: spoons
    label: A teaspoon for each color
    alternatives: [paintbrush]
hazards: []
steps:
  - Crease each sheet down the middle and lay it open on a wipeable table.
  - Have your child drop five or six small blobs on one side, near the crease.
  - Let them close the page and rub hard, pushing from the fold toward both outer corners.
  - Count to three as they peel it open. A finger stripe down the middle makes the body.
  - Print a whole flock, and lay them in a row to dry their wings.
say:
  - I can hear it squelching in there.
  - Where is this red spot's twin?
easier: Add the blobs where your child points, and let them do the squishing.
harder: Dab half a heart against the crease and see if it opens whole.
olderChild: Paint half a monster face along your fold, and ask the little one to squish it for you.
keywords:
  [
    butterfly painting,
    blot painting,
    symmetry,
    minibeasts,
    tempera paint,
    messy play,
  ]
