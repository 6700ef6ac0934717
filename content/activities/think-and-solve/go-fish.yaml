id: go-fish
title: Go Fish
emoji: 🎣
summary: Ask for the cards you need, and remember what everyone else asked for.
description: This is many children's first real card game. Every question gives away a secret, and telling a grown-up to go fish never gets old.
ageMin: 5
ageMax: 7
durationMin: 20
setupMin: 1
difficulty: medium
setting: indoor
playersMin: 2
playersMax: 5
mess: low
adult: joins
moments: []
skills: [Memory, Counting]
benefits:
  - Recalling who wanted a six three turns ago earns a pair.
  - Asking for cards by name makes numerals familiar.
supplies:
  - materialId: playing-cards
    label: A deck of cards, without jokers
hazards: []
safetyNote: Play at a table if a baby is around, since chewed cards come apart.
steps:
  - Deal five cards each. Swirl the rest face down in the middle as the sea.
  - Have everyone lay down any pairs they hold, such as two nines.
  - Let your child ask one player for a card that matches one in their hand. If that player has it, they must hand it over.
  - Say "Go fish" if you do not have it, and they draw from the sea. Getting the card they asked for earns another turn.
  - Take turns asking, and lay down each new pair. Anyone with an empty hand draws three more.
  - Count pairs when all the cards are matched. The biggest catch wins.
say:
  - Do you have any sevens?
  - You remembered that I had one!
easier: Use only the aces through fives, and deal three cards each.
harder: Collect all four of a kind before laying them down.
olderChild: null
keywords: [card games, happy families, family game night, rainy day]
