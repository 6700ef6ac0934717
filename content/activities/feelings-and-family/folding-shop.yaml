id: folding-shop
title: The Shirt-Folding Shop
emoji: 👕
summary: Teach a shirt to hug itself and take a bow, then see if it can stand up.
description: This fold has a built-in test, because a well-folded shirt stands on its edge. Talk your child through the first one, and the rest are theirs. Getting a whole row to stand takes care, and your laundry gets done.
ageMin: 5
ageMax: 7
durationMin: 15
setupMin: 2
difficulty: hard
setting: indoor
playersMin: 1
playersMax: 3
mess: low
adult: nearby
moments: [cooking, lying-down]
skills: [Helping and self-care, Shapes and measuring]
benefits:
  - Your child takes charge of their own clothes, from heap to drawer.
  - Matching edges turns an odd shape into halves and thirds.
supplies:
  - materialId: clothes
    label: 5 or 6 clean T-shirts
hazards: [W-kitchen]
steps:
  - Have your child lay one shirt flat on a table or clean floor and smooth out the wrinkles.
  - Tell them to make it hug itself. They fold each side to the middle, tucking in the sleeves to make a long rectangle.
  - Have the shirt take a bow, with its neck down to its hem. Then it curls up, folding in half once more.
  - Tell them to stand the bundle on its edge and let go. If it faints, they smooth it out and fold it tighter.
  - Let them work through the pile until the shop has a standing row.
  - Come shopping when the row is ready. Order each shirt by its color and pay with a compliment.
say:
  - Hug, hug, bow, curl up.
  - Will this one stand or faint?
easier: Stop after the bow and stack the shirts flat.
harder: Have them work out a standing fold for pants or a sweater.
olderChild: null
keywords: [folding laundry, chores, practical life, independent play, tidying]
