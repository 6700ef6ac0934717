id: memory-pairs
title: Memory Pairs
emoji: 🃏
summary: Flip two cards at a time and remember where their twins are lying.
description: Also called concentration, this is one game where small children can truly outplay adults. It works just as well alone, with the aim of clearing the table.
ageMin: 4
ageMax: 7
durationMin: 15
setupMin: 2
difficulty: medium
setting: indoor
playersMin: 1
playersMax: 4
mess: low
adult: nearby
moments: [cooking]
skills: [Memory, Focus and self-control]
benefits:
  - Every miss adds two more places to keep in mind.
  - Stopping at two cards, with a third so tempting, takes restraint.
supplies:
  - materialId: playing-cards
    label: 6 pairs from a deck, such as both red aces and both black kings
hazards: [W-kitchen]
steps:
  - Mix the twelve cards and have your child lay them face down in three rows.
  - Tell them to turn over any two. If the number or letter is the same, they keep the pair and go again.
  - Have them take a good look at a miss, then turn both back in the same spots.
  - Pass the turn after a miss, if more than one is playing.
  - Carry on until the table is bare. Add two more pairs for the next game.
say:
  - You've seen that queen somewhere.
  - You went straight to it!
easier: Start with three pairs.
harder: Scatter twelve pairs any which way, with no rows to help.
olderChild: null
keywords:
  [concentration, matching game, memory game, card games, independent play]
