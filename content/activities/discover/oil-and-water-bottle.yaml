id: oil-and-water-bottle
title: Oil and Water Bottle
emoji: 🌊
summary: Shake oil and water as hard as you can, then watch them sort themselves out.
description: Dare your child to mix these two for good. However wild the shaking, the blobs drift apart again like a lava lamp. Tipped on its side, the bottle holds a slow ocean wave.
ageMin: 3
ageMax: 7
durationMin: 15
setupMin: 3
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 3
mess: medium
adult: joins
moments: []
skills: [Experimenting, Feelings and calming]
benefits:
  - Every attempt ends with oil on top, so your child uncovers a rule.
  - Gazing at the settling blobs slows a busy body down.
supplies:
  - materialId: plastic-bottles
    label: A clear 500 ml (16 oz) plastic bottle with its lid
  - materialId: cooking-oil
    label: Half a cup (120 ml) of cooking oil
  - materialId: water
    label: 1 cup (240 ml) of water
  - materialId: food-coloring
    label: 4 drops of liquid food coloring
hazards: [W-small]
steps:
  - Pour the water into the bottle. Ask your child where the oil will end up, then add it while they hold the bottle steady.
  - Let them drip in the coloring. Watch from the side as each drop sinks through the oil, waits, and bursts.
  - Screw the lid on hard yourself. Have them rock the bottle sideways for waves, then turn it upside down.
  - Dare them to shake until it is all one color. Stand it up and give the layers a few minutes to creep back.
  - Give it one last slow wave. Throw it away sealed, so nobody takes it for a drink.
say:
  - The oil sneaked back to the top!
  - I see tiny blobs joining into big ones.
easier: Make the bottle yourself and roll it across the floor to each other.
harder: Count how long the layers take to return after two shakes, then after twenty.
olderChild: null
keywords: [lava lamp, ocean in a bottle, sensory bottle, science, experiment]
