id: banana-mash-chef
title: Banana Mash Chef
emoji: 🍌
summary: Peel, squash and stir a banana into a snack your child made themselves.
description: This is a first recipe, and fists are the main tool. There is no cooking and no way to get it wrong. Some of it will even reach the mouth.
ageMin: 1
ageMax: 3
durationMin: 10
setupMin: 2
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 3
mess: high
adult: joins
moments: []
skills: [Helping and self-care, Hand control]
benefits:
  - Making a snack and then eating it is a proud bit of independence.
  - Pulling down the peel works the finger-and-thumb grip.
supplies:
  - materialId: soft-fruit
    label: A very ripe banana, or another fruit that mashes
  - materialId: plastic-bowls
    label: A wide plastic bowl
  - materialId: spoons
    label: 2 spoons
  - materialId: yogurt
    label: 2 spoonfuls of plain or dairy-free yogurt
    optional: true
hazards: []
steps:
  - Seat your child with clean hands. Start the peel and let them tug each strip down, then take the peel away.
  - Break the fruit into the bowl in small bits. Hold it steady while they squash with fists or a spoon.
  - Add the yogurt if you have some, and stir together until the lumps are gone.
  - Ask the chef for the first taste and swoon. Let them eat the rest, then wipe up together.
say:
  - Squish, squash, mash.
  - You made this!
easier: Load the spoon yourself and lay it down for your child to pick up.
harder: Have them tell you the recipe from the start while they eat.
olderChild: Hunt down every lump the little one misses, and give the dish a fancy name.
keywords: [toddler cooking, snack time, first recipe, no bake, messy play]
