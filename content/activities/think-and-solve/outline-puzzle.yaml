id: outline-puzzle
title: Outline Puzzle
emoji: 🖍️
summary: Trace around kitchen things and let your child park each one on its shape.
description: Two minutes of tracing makes a brand-new puzzle. Some things only match when they are turned or flipped, which keeps a child thinking while you cook.
ageMin: 2
ageMax: 4
durationMin: 5
setupMin: 2
difficulty: easy
setting: indoor
playersMin: 1
playersMax: 2
mess: low
adult: nearby
moments: [cooking]
skills: [Problem solving, Shapes and measuring]
benefits:
  - Ruling out the spaces that cannot work is simple logic.
  - Matching a solid thing to a flat line sharpens an eye for shape.
supplies:
  - materialId: paper
    label: 3 sheets of paper
  - materialId: pencil
    label: A pencil, for you only
    adultOnly: true
  - materialId: plastic-cups
    label: 2 sturdy plastic cups, one wide and one narrow
  - materialId: food-containers
    label: 3 tubs or lids of different shapes
    alternatives: [blocks]
hazards: [W-kitchen]
steps:
  - Lay the five things on the paper and draw boldly around each. Put the pencil out of reach.
  - Seat your child with the sheets in front of them, and heap the five things to one side.
  - Try a cup on a wrong outline, shake your head and hand it over. Let them find a parking spot for everything.
  - Come and inspect when no spaces are left. Turn the sheets around for one more try.
say:
  - That space is small and round.
  - It fit when you turned it!
easier: Start with just two outlines that look nothing alike.
harder: Draw the outlines overlapping, so the shapes have to be picked out of a tangle.
olderChild: Park everything in the wrong spaces for the little one to fix, then try the puzzle with your eyes shut.
keywords: [shape matching, shadow matching, homemade puzzle, independent play]
