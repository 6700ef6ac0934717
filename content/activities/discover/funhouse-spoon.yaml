id: funhouse-spoon
title: Funhouse Spoon
emoji: 🥄
summary: Find your stretched and upside-down faces in a spoon, then draw them.
description: One side of a spoon gives your child an enormous nose. The other side hangs them from the ceiling. They hunt for their oddest reflections and draw a gallery for dinnertime.
ageMin: 5
ageMax: 7
durationMin: 10
setupMin: 1
difficulty: easy
setting: indoor
playersMin: 1
playersMax: 4
mess: low
adult: nearby
moments: [cooking]
skills: [Experimenting, Drawing and creating]
benefits:
  - Turning and tilting the spoon shows how a curve changes a reflection.
  - Such a strange face has to be drawn by really looking.
supplies:
  - materialId: spoons
    label: Your biggest, shiniest metal spoon
  - materialId: paper
    label: A sheet of paper, folded into quarters and opened
  - materialId: crayons
    label: A few crayons
    alternatives: [pencil]
hazards: [W-kitchen]
steps:
  - Sit your child at the table to look into the back of the spoon. Ask what grows as it comes closer.
  - Have them draw that face in one quarter of the page, just as odd as it looks.
  - Tell them to hold it farther off and look into the scoop. That face stays upside down, whichever way the handle points.
  - Let them fill the other spaces. They can hold the handle sideways, show their teeth or puff out their cheeks.
  - Tour the gallery before you eat, and try to find each face in the spoon yourself.
say:
  - Upside down? Are you sure?
  - I can't wait to meet these people.
easier: Leave out the drawing, and have your child describe each face to you.
harder: Move a finger in from one side, and work out where it appears on each side of the spoon.
olderChild: null
keywords: [reflections, self portrait, funny faces, science, independent play]
