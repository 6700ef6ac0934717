id: homemade-jigsaw
title: Homemade Jigsaw
emoji: 🧩
summary: Turn your child's drawing into a puzzle for them to put back together.
description: It is oddly hard to rebuild your own drawing. Whenever the puzzle gets too easy, one more cut makes it new again.
ageMin: 3
ageMax: 6
durationMin: 20
setupMin: 2
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 4
mess: low
adult: joins
moments: []
skills: [Problem solving, Drawing and creating]
benefits:
  - Following a line from one piece to the next is reasoning from clues.
  - Filling every corner nudges your child toward bigger, richer pictures.
supplies:
  - materialId: small-boxes
    label: The biggest side of a thin cardboard box
    alternatives: [paper-plates, paper]
  - materialId: crayons
    label: A few crayons
    alternatives: [markers]
  - materialId: scissors
    label: Scissors, for you only
    adultOnly: true
hazards: []
steps:
  - Draw a thick border in one color around the edge of your cardboard or paper, on its plain side.
  - Ask your child to fill the inside with a picture, leaving no big blank patches.
  - Ask if you may turn it into a puzzle. Cut it into four wavy pieces yourself.
  - Shuffle the pieces and let them rebuild it. Point out that the border always goes on the outside.
  - Halve a piece or two after each success. Finish by solving it yourself while they give hints.
say:
  - This red line must keep going somewhere.
  - You turned it, and there's the face!
easier: Stop at three pieces, and keep them all right side up.
harder: Go up to twelve pieces with straight edges, so only the picture helps.
olderChild: Draw on both sides of your own piece, to make a puzzle that stumps the grown-up.
keywords: [puzzles, cereal box, recycling, rainy day, quiet time]
