id: magic-name-painting
title: Magic Name Painting
emoji: ✨
summary: Brush paint over a blank page and watch hidden letters appear.
description: White crayon is invisible until thin paint slides off it. Your child uncovers the most interesting word there is, their own name.
ageMin: 3
ageMax: 5
durationMin: 15
setupMin: 4
difficulty: easy
setting: indoor
playersMin: 1
playersMax: 4
mess: medium
adult: nearby
moments: []
skills: [Sounds and letters, Drawing and creating]
benefits:
  - Letters that appear slowly get a long, close look.
  - Your child learns a wax-and-paint trick to use in their own art.
supplies:
  - materialId: paper
    label: 3 sheets of white paper
  - materialId: crayons
    label: A white wax crayon
  - materialId: paint
    label: Dark non-toxic washable paint, thinned until it is as runny as juice
  - materialId: paintbrush
    label: A wide brush
hazards: []
steps:
  - Secretly write your child's name in big letters with the white crayon, pressing hard. Scatter their first letter five times over a second sheet.
  - Hand over the first page and say you think it is hiding something. Let them sweep paint across it.
  - Read out the name once it shows, and point to the letter that starts it.
  - Let them search the second page for all five copies of that letter.
  - Give them the crayon and the last sheet, to hide and reveal marks of their own.
say:
  - Something is showing through!
  - That letter starts your name.
easier: Hide one huge first letter and a smiley face.
harder: Uncover a family name one letter at a time, guessing whose it is.
olderChild: Write a secret word in white crayon, and read it out when the little one has uncovered it.
keywords:
  [wax resist, secret writing, name recognition, alphabet, invisible letters]
