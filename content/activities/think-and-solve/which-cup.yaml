id: which-cup
title: Which Cup?
emoji: 🥤
summary: Cover a toy with one of the cups and see if your child can keep track.
description: To a one-year-old, finding a toy that vanished is real magic. The same trick grows with them, as the cups begin to slide around.
ageMin: 1
ageMax: 4
durationMin: 5
setupMin: 1
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 3
mess: low
adult: leads
moments: []
skills: [Memory, Focus and self-control]
benefits:
  - Thinking of a toy they cannot see exercises working memory.
  - Following one cup means ignoring the other.
supplies:
  - materialId: plastic-cups
    label: 2 or 3 large, sturdy plastic cups you cannot see through
    alternatives: [plastic-bowls]
  - materialId: toys
    label: A chunky toy that fits underneath
hazards: []
safetyNote: If the only toys that fit are small, switch to bowls and a bigger toy.
steps:
  - Sit opposite your child with two cups upside down. Walk the toy under one while they watch.
  - Show your empty hands and wait. Let them tip up cups until it appears, and act amazed.
  - Use the other cup after a few finds. When that is easy, slowly slide the two so they trade places.
  - Give them a turn to cover the toy. Look under the wrong cup first, then find it for the finale.
say:
  - Where did it go?
  - Not that one!
  - Ta-da!
easier: Use one cup, propped so a bit of the toy shows.
harder: Add a third cup and make three swaps before they choose.
olderChild: Be the magician, with slow moves for the little one and lightning moves for the grown-up.
keywords: [cups and ball, object permanence, magic trick]
