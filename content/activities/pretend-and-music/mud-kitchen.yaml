id: mud-kitchen
title: Mud Kitchen
emoji: 🥘
summary: Stir, pat and decorate mud pies in an outdoor bakery.
description: An old bowl and some wet dirt make the best kitchen there is. Your child is baking for a worm's birthday. The cake has to stand up by itself and look disgusting.
ageMin: 2
ageMax: 6
durationMin: 20
setupMin: 4
difficulty: easy
setting: outdoor
playersMin: 2
playersMax: 4
mess: high
adult: joins
moments: []
skills: [Imagination, Using the senses]
benefits:
  - Inventing recipes lets a child act out what they see you do.
  - Squeezing mud shows the difference between sticky, crumbly and smooth.
supplies:
  - materialId: soil
    label: About 8 handfuls of soil
  - materialId: water
    label: About 250 ml (1 cup) of water
  - materialId: plastic-bowls
    label: 2 old plastic bowls
    alternatives: [pots]
  - materialId: wooden-spoon
    label: An old wooden spoon
    alternatives: [spoons]
  - materialId: leaves
    label: A handful of fallen leaves
    optional: true
hazards: [W-sun]
safetyNote: Use soil that is free of animal droppings and garden chemicals, and pick out anything small and hard first.
steps:
  - Heap the soil by the bowls and work in water until it is sticky. Announce that Worm turns three today and has no cake.
  - Let your child dig, stir and squish. Torn leaves and grass make fine spices.
  - Show how to pat the mix down and flip it out. If it slumps, call it pudding.
  - Pass on more orders as they work, such as snail cookies or beetle stew.
  - Sing to Worm, who is the only one allowed a bite, and go in to scrub hands.
say:
  - What is the secret ingredient?
  - Extra lumpy. Worm will be thrilled!
easier: Fill one bowl for them and let stirring be the whole recipe.
harder: Ask for a cake with three layers, each from a different mixture.
olderChild: Be head baker, rolling a dozen mud truffles and giving each one a revolting name.
keywords: [mud pies, messy play, sensory, backyard, pretend cooking]
