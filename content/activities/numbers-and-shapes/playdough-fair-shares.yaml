id: playdough-fair-shares
title: Playdough Fair Shares
emoji: 🥖
summary: Split one playdough loaf fairly as more and more guests turn up.
description: The loaf is neatly shared between two when there is a knock at the door. Squash it and start again! Each new guest makes the pieces smaller and the puzzle harder.
ageMin: 4
ageMax: 7
durationMin: 20
setupMin: 2
difficulty: medium
setting: indoor
playersMin: 2
playersMax: 3
mess: medium
adult: joins
moments: []
skills: [Shapes and measuring, Counting, Hand control]
benefits:
  - Making equal pieces gives halves and quarters a real meaning.
  - Rolling and pinching the loaf works small hand muscles.
supplies:
  - materialId: playdough
    label: A fist-sized lump of store-bought playdough (wheat-free if needed)
  - materialId: toy-animals
    label: 5 wipe-clean toy animals as guests
    alternatives: [toys]
hazards: []
steps:
  - Stand two guests on the table and keep the others on your lap. Ask your child to roll one long loaf.
  - Have them pinch it into two fair shares. Lay the pieces side by side to check.
  - Speak up for any guest who gets less, until your child evens things out.
  - Knock just as the meal begins, and bring in a third guest. Let your child squash, roll and share again.
  - Keep going up to five guests. Then lock the door and let the toys gobble at last.
say:
  - Excuse me, hers is longer than mine.
  - Oh no. Was that the door again?
  - Four equal pieces are called quarters.
easier: Go from two guests straight to four, by halving each piece.
harder: Share two loaves fairly among three guests.
olderChild: null
keywords: [fractions, halves and quarters, sharing, play-doh, bakery]
