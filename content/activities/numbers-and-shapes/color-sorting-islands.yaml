id: color-sorting-islands
title: Color Sorting Islands
emoji: 🏝️
summary: Rescue blocks from the floor and ferry each to the island of its color.
description: The floor is the sea and the blocks have fallen in. Your child sails a little box around, picks them up and takes them home to the others that match.
ageMin: 2
ageMax: 4
durationMin: 10
setupMin: 2
difficulty: easy
setting: indoor
playersMin: 1
playersMax: 3
mess: low
adult: nearby
moments: [cooking]
skills: [Sorting and patterns, Imagination]
benefits:
  - Matching a block to its island teaches color before the names are known.
  - Steering a rescue boat turns a small task into a story.
supplies:
  - materialId: blocks
    label: 12 large blocks or toys, in 3 colors
    alternatives: [toys]
  - materialId: paper
    label: 3 sheets of paper for islands
    alternatives: [cushions]
  - materialId: small-boxes
    label: A small box for a boat
    alternatives: [plastic-bowls]
hazards: [W-kitchen]
steps:
  - Sit your child on the floor, clear of where you walk. Lay the islands within their reach, with a different color of block on each.
  - Scatter the other blocks between the islands, and give your child the boat to slide along.
  - Call for help in a tiny block voice. Show them once how to ferry a block to its matching friend.
  - Keep calling as they sail. If a block lands on the wrong island, have it wonder where its family is.
  - Sound a ship's horn when the sea is empty.
say:
  - Help! I'm red and I want to go home!
  - All the blue ones are together now.
easier: Start with two islands and six blocks.
harder: Send a storm to scatter them, then sort by size this time.
olderChild: Be the lighthouse keeper, who spots lost blocks and reports which island has the most.
keywords:
  [colour sorting, learning colors, color matching, boats, independent play]
