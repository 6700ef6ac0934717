id: toy-car-maze
title: Toy Car Maze
emoji: 🚗
summary: Tape a grid of lanes, block some off and find a way to drive across.
description: The lanes stay put, but the roadblocks move. That turns one bit of taping into dozens of mazes, and your child can soon set their own.
ageMin: 4
ageMax: 6
durationMin: 15
setupMin: 5
difficulty: medium
setting: indoor
playersMin: 1
playersMax: 3
mess: low
adult: nearby
moments: [cooking]
skills: [Problem solving, Hand control]
benefits:
  - Backing out of a dead end teaches that there is often another way.
  - Keeping wheels on a thin lane takes the same control as drawing.
supplies:
  - materialId: tape
    label: 8 strips of masking tape, each about 1 m (3 feet)
  - materialId: toy-vehicles
    label: A toy car
    alternatives: [toy-animals]
  - materialId: blocks
    label: 6 blocks for roadblocks
    alternatives: [socks]
hazards: [W-kitchen]
steps:
  - Press four strips on the floor, evenly spaced, and four across them to make a grid of nine squares.
  - Have your child park at one corner. Home is the opposite corner.
  - Put the blocks on lanes between crossings, leaving a way through. They drive home, staying on the tape and reversing at roadblocks.
  - Tell them to move two blocks and find the way back. If every lane is shut, they may tow one block away.
  - Close the town for the night by peeling up the lanes together.
say:
  - Dead end! Beep, beep, back it up.
  - You found a way I didn't see.
easier: Begin with only two roadblocks.
harder: Have them plan by eye first, then drive it with no reversing.
olderChild: Set the roadblocks to make the longest route you can that still gets home.
keywords: [mazes, labyrinth, cars, trucks, independent play, rainy day]
