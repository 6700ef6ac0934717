id: one-more-drop
title: One More Drop
emoji: 💧
summary: Take turns adding to a cup, and see how many pours fit before it spills.
description: The first pours are bold and the last are tiny drips. Near the end, the water bulges right above the rim. Everyone leans in to see if it will hold.
ageMin: 4
ageMax: 7
durationMin: 10
setupMin: 1
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 3
mess: low
adult: joins
moments: [bath]
skills: [Shapes and measuring, Counting, Focus and self-control]
benefits:
  - Judging the space that is left builds a feel for volume.
  - Adding a single drip takes real self-control.
supplies:
  - materialId: bath
    label: A shallow, warm bath
  - materialId: plastic-cups
    label: 2 plastic cups
hazards: []
steps:
  - Stand one dry cup on a flat edge of the tub, on the wall side. Your child should reach it sitting down.
  - Have them scoop with the other cup and pour until the first is half full.
  - Take turns adding a little more, counting each turn. Drips from a fingertip count.
  - Look from the side when it seems full, and find the little dome on top.
  - Stop at the first dribble and let your child tip the cup into the bath. Try to beat your number.
say:
  - Is there room for one more?
  - It's higher than the cup!
easier: Just take turns pouring until it overflows, while you do the counting.
harder: Try to make it spill on exactly the tenth pour.
olderChild: null
keywords: [overflow game, capacity, water play, science, bath time]
