id: walking-water
title: Walking Water
emoji: 💧
summary: Watch colored water creep over paper bridges into an empty cup.
description: Nobody pours, yet water turns up in the empty cup. Blue and yellow race up paper towels and meet as green. Full cups and short bridges get them across in minutes.
ageMin: 4
ageMax: 7
durationMin: 15
setupMin: 3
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
  - Cheering on a very slow racer is real practice at waiting.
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
  - Pick a color each and cheer it up the slope. Touch the paper just ahead of it, then just behind.
  - Guess what color the two will make. Watch the bottom of the middle cup for the first drops, about ten minutes in.
  - Let your child squeeze both bridges into the middle and swirl the new color. Empty all three cups.
say:
  - How could it get across with no pouring?
  - Trees drink this way, right up to the top.
easier: Dip one paper band in one color and just watch it rise.
harder: Leave a second set out of reach for two hours, and predict how full the middle cup will get.
olderChild: null
keywords: [walking rainbow, science, experiment, capillary action, kitchen roll]
