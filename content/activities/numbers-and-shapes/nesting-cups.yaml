id: nesting-cups
title: Nesting Cups
emoji: 🥣
summary: Unpack a nest of cups, then work out how they fit back together.
description: Inside the big cup is a smaller one, and inside that is another. Pulling them apart is a happy clatter, and fitting them back is a real puzzle. Plastic bowls work just as well.
ageMin: 1
ageMax: 3
durationMin: 10
setupMin: 1
difficulty: easy
setting: indoor
playersMin: 1
playersMax: 2
mess: low
adult: nearby
moments: [cooking]
skills: [Shapes and measuring, Sorting and patterns, Problem solving]
benefits:
  - Trying one cup inside another shows what bigger and smaller mean.
  - Rebuilding the nest is a first try at putting things in order.
supplies:
  - materialId: plastic-cups
    label: 3 or 4 sturdy plastic cups of different sizes
    alternatives: [plastic-bowls, food-containers]
hazards: [W-size, W-kitchen]
steps:
  - Nest the cups and set them on the floor by your child, where you can see them.
  - Take out the smallest with a gasp of surprise. Let your child unpack the rest.
  - Drop the smallest into the biggest so it rattles. Give them time to try their own pairs, even ones that won't fit.
  - Finish by holding the biggest cup steady while they fill it back up.
say:
  - Another one!
  - Too big!
  - It fits!
easier: Offer just the biggest cup and the smallest.
harder: Hold one middle cup back until the nest is done, then ask where it belongs.
olderChild: Turn the cups upside down and nest them that way, so the little one can uncover each surprise.
keywords: [stacking cups, nesting bowls, size order, independent play]
