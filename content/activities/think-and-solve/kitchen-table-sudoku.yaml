id: kitchen-table-sudoku
title: Kitchen Table Sudoku
emoji: 🍽️
summary: Arrange cups, spoons and socks so no row has two of a kind.
description: These nine guests are fussy, and none will sit in line with its own twin. It works like sudoku with no numbers, and mistakes just slide to a new seat.
ageMin: 5
ageMax: 7
durationMin: 10
setupMin: 2
difficulty: hard
setting: indoor
playersMin: 1
playersMax: 2
mess: low
adult: nearby
moments: [cooking]
skills: [Problem solving, Sorting and patterns]
benefits:
  - Checking across and down means satisfying two rules at once.
  - Finished grids reveal slanting stripes that your child can use next time.
supplies:
  - materialId: plastic-cups
    label: 3 cups
  - materialId: spoons
    label: 3 spoons
  - materialId: socks
    label: 3 rolled socks, or 3 blocks in their place
    alternatives: [blocks]
hazards: [W-kitchen]
steps:
  - Set out a cup, a spoon and a sock in a row. Heap the other six things nearby.
  - Ask your child to build two more rows below it. Every line, across and down, needs one of each.
  - Have them check by reading each line out to you. Two of a kind start a squabble, and one must move.
  - Call out a new puzzle from where you are. Try a spoon in the very middle, with a cup in a top corner.
  - Finish with a tough one, where all three cups run from corner to corner.
say:
  - What does that row still need?
  - You spotted the squabble and fixed it.
easier: Lay out six yourself and leave three gaps.
harder: Use four each of four different things, in four rows.
olderChild: null
keywords: [logic puzzles, brain teaser, picture sudoku, independent play]
