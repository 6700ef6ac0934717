id: color-mixing-lab
title: Color Mixing Lab
emoji: 🌈
summary: Spoon red, yellow and blue water together to make brand-new colors.
description: Yellow goes in, blue goes in, and somehow green appears. Each cup of a muffin tin is a fresh experiment. Everything ends up brown, and that is a discovery too.
ageMin: 3
ageMax: 6
durationMin: 20
setupMin: 4
difficulty: easy
setting: either
playersMin: 2
playersMax: 3
mess: high
adult: joins
moments: []
skills: [Experimenting, Hand control]
benefits:
  - Repeating a mix shows that the same recipe gives the same color.
  - Ferrying a full spoon without a spill steadies the hand.
supplies:
  - materialId: food-coloring
    label: Red, yellow and blue food coloring
  - materialId: water
    label: About 1 cup (240 ml) of water
  - materialId: muffin-tin
    label: A pale or shiny muffin tin, or 6 clear plastic cups
    alternatives: [plastic-cups]
  - materialId: spoons
    label: 3 teaspoons
hazards: []
steps:
  - Fill three of the cups with water, somewhere stains will not matter. Tint them red, yellow and blue, with three drops each.
  - Ask your child to put three spoonfuls of yellow in an empty cup. Have them add one of blue and watch closely.
  - Mix alongside while they try their own pairs. Red with yellow and red with blue are good ones to hint at.
  - Ask for a name for each new shade, like frog or pumpkin soup.
  - Let them mix everything with everything, then pour it away.
say:
  - I saw it swirl and change.
  - How did you make that one?
easier: Start with only yellow and blue.
harder: Mix a secret color while they look away, and challenge them to match it.
olderChild: Take color orders from the little one, and mix each shade as closely as you can.
keywords: [colour mixing, colors, primary colors, science, water play]
