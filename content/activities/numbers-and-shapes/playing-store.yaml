id: playing-store
title: Playing Store
emoji: 🛒
summary: Put prices on the toys, open a store and pay with real coins.
description: Setting up shop is half the fun, and taking your money is the other half. Every coin is worth one, so paying is simple counting. Then your child gets to spend the earnings.
ageMin: 4
ageMax: 7
durationMin: 35
setupMin: 3
difficulty: medium
setting: indoor
playersMin: 2
playersMax: 4
mess: low
adult: joins
moments: []
skills: [Counting, Sorting and patterns, Imagination]
benefits:
  - Checking a payment means counting out an exact number.
  - Arranging the goods by kind is sorting the way real stores do.
supplies:
  - materialId: coins
    label: 15 clean coins
  - materialId: toys
    label: 10 toys to sell
  - materialId: paper
    label: 2 sheets of paper, torn into price tags
  - materialId: crayons
    label: A crayon
    alternatives: [pencil]
hazards: []
steps:
  - Help your child set out the goods on a low table, with similar things together.
  - Let them price each toy from one to five, using dots or numbers on a tag.
  - Come in with all the coins and buy something. Count the price into their hand.
  - Return as new customers, like a whispering one or one in a rush. Pay one coin short and see if they notice.
  - Swap jobs when your money runs out. Let them choose what they can afford.
  - Stack the coins in fives at closing time to check that all 15 are there.
say:
  - How much is this fine giraffe?
  - Oh dear, I only have two left.
easier: Make everything cost one or two coins.
harder: Use the coins' real values and have the storekeeper give change.
olderChild: null
keywords: [playing shop, shopkeeper, money, grocery store, pretend play]
