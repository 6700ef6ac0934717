id: house-of-cards
title: House of Cards
emoji: 🃏
summary: Lean cards into walls, lay on a roof, and dare to add a second floor.
description: One card cannot stand, but two can hold each other up. Building on their long edges is far steadier than the famous pointy way. It is slow, quiet work with a sudden ending.
ageMin: 6
ageMax: 7
durationMin: 15
setupMin: 2
difficulty: hard
setting: indoor
playersMin: 1
playersMax: 2
mess: low
adult: nearby
moments: [cooking]
skills: [Building, Focus and self-control]
benefits:
  - Your child feels how walls brace each other and a roof steadies them.
  - Starting over after a collapse builds patience.
supplies:
  - materialId: playing-cards
    label: About 20 playing cards, the older the better
  - materialId: towel
    label: A towel to build on
hazards: [W-kitchen]
steps:
  - Smooth the towel out on the floor, away from footsteps and drafts. It stops the cards from slipping.
  - Show your child how to stand two cards on their long edges in a T shape. Tilt them until each rests on the other.
  - Have them lean on a third and a fourth, closing in a small square room. Now you can start cooking.
  - Tell them to lower two cards flat on top as a roof, letting go very gently.
  - Let them lean more rooms against the first, or try another floor. Ask for a card count after each collapse.
  - Come and admire the last house, then let them huff and puff it down.
say:
  - I'm tiptoeing over here.
  - That one stood longer than the last.
easier: Lean the first cards against a wall of the room.
harder: Stand two cards on their short edges as a pointed tent, then bridge two tents with a flat card.
olderChild: null
keywords: [card tower, card house, engineering, quiet time, independent play]
