id: walking-water
title: Walking Water
emoji: 💧
summary: Watch colored water creep over paper bridges and fill an empty cup.
description: Nobody pours, yet the empty cup fills. Blue and yellow water creep up paper towels and meet as green. The first ten minutes are a race, and the rest is checking back.
ageMin: 4
ageMax: 7
durationMin: 55
setupMin: 3
long: project
difficulty: medium
setting: indoor
playersMin: 2
playersMax: 4
mess: medium
adult: joins
moments: []
skills: [Experimenting, Focus and self-control]
benefits:
  - Your child sees that water can travel upward through tiny gaps.
  - Leaving the cups alone between checks is real practice at waiting.
supplies:
  - materialId: plastic-cups
    label: 3 short plastic cups, clear if possible
  - materialId: paper-towels
    label: 2 paper towels
  - materialId: food-coloring
    label: Blue and yellow food coloring
  - materialId: water
    label: Enough water to fill 2 of the cups
hazards: []
steps:
  - Line up three cups so they touch. Fill the outer two almost to the brim, and leave the middle one empty.
  - Help your child drip five drops of blue into one and five of yellow into the other.
  - Fold each paper towel in half, then into a short band two fingers wide. Bend one from each full cup into the middle.
  - Pick a color each and cheer it up the slope. See whose gets over the top first.
  - Set the cups out of reach and come back together every fifteen minutes. Look for water gathering in the middle.
  - Lift out the bridges at the third check and swirl the new color. Empty all three cups.
say:
  - How could it get across with no pouring?
  - Trees drink this way, right up to the top.
easier: Dip one paper band in one color and just watch it rise.
harder: Predict how full the middle cup will be when the water stops walking.
olderChild: null
keywords: [walking rainbow, science, experiment, capillary action, kitchen roll]
