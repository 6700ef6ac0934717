id: baking-soda-volcano
title: Baking Soda Volcano
emoji: 🌋
summary: Pour vinegar on baking soda and watch foamy lava roll down the mountain.
description: One quick pour from your child sets off the eruption. Baking soda and vinegar make a gas that pushes cold, hissing foam over the top. There is enough here for three blasts.
ageMin: 3
ageMax: 7
durationMin: 20
setupMin: 4
difficulty: medium
setting: either
playersMin: 2
playersMax: 4
mess: high
adult: leads
moments: []
skills: [Experimenting, Using the senses]
benefits:
  - Changing the speed of the pour shows how one choice alters the result.
  - The fizz can be heard, smelled and seen all at once.
supplies:
  - materialId: baking-soda
    label: 6 tablespoons of baking soda
  - materialId: vinegar
    label: 1.5 cups (360 ml) of vinegar
  - materialId: plastic-cups
    label: 2 small plastic cups
  - materialId: tray
    label: A tray with a deep rim
  - materialId: foil
    label: A big sheet of foil, for the mountain
    optional: true
  - materialId: dish-soap
    label: A squirt of dish soap, for thicker lava
    optional: true
  - materialId: food-coloring
    label: A few drops of red food coloring
    optional: true
hazards: []
safetyNote: Keep faces back, because vinegar stings eyes. Leave the cup open at the top.
steps:
  - Stand one cup on the tray. If you have foil, help your child scrunch it around the sides as a mountain.
  - Tip two tablespoons of baking soda into the crater yourself. Add soap and coloring if you are using them.
  - Give your child a third of the vinegar in the other cup. Count down, and have them pour it all at once.
  - Listen until the hiss dies away. Empty the crater, reload it, and try a slow trickle this time.
  - Let them choose how to pour the last eruption, then rinse everything.
say:
  - Three, two, one, pour!
  - Those bubbles are full of brand-new gas.
  - How far will the lava get?
easier: Hold the pouring cup together, with your hand under theirs.
harder: Add more vinegar to a spent crater, and work out why the fizz finally runs out.
olderChild: null
keywords:
  [baking soda and vinegar, bicarb, eruption, science, fizzy, messy play]
