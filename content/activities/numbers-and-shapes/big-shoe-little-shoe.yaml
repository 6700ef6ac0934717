id: big-shoe-little-shoe
title: Big Shoe, Little Shoe
emoji: 👟
summary: Try a heap of shoes on the wrong feet until each finds its owner.
description: Your shoe swallows your child's whole foot, and theirs barely covers your toe. Every fitting gets a laugh and sends one more shoe to the right pile.
ageMin: 1
ageMax: 3
durationMin: 5
setupMin: 2
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 4
mess: low
adult: joins
moments: []
skills: [Sorting and patterns, Shapes and measuring]
benefits:
  - Making a pile for each person is sorting with a clear purpose.
  - Holding a shoe against a foot is a simple way to measure.
supplies:
  - materialId: shoes
    label: 2 pairs of your flat shoes and 2 of your child's, wiped clean
hazards: []
safetyNote: Choose slip-on shoes with no loose trim, and try the big ones on sitting down.
steps:
  - Sit on the floor with your child and jumble the shoes between you.
  - Let them grab any shoe. Try it on the wrong person first, and make a great fuss about the fit.
  - Try it on its real owner and cheer. Park it beside that person, then pick another.
  - Line up your shoes and theirs when the heap is gone, and pat along both rows.
say:
  - Too small!
  - Whose shoe?
  - Just right.
easier: Use one shoe of yours and one of theirs.
harder: Ask your child to find each shoe's partner and park them side by side.
olderChild: Add your own shoes to the heap, then put them all in order from shortest to longest.
keywords: [shoe sorting, sizes, big and small, matching pairs]
