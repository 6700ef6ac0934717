id: rivers-and-dams
title: Rivers and Dams
emoji: 🏞️
summary: Dig a river down a mountain, block it with a dam, then let the flood go.
description: Water has its own ideas about where to run. Your child digs, pours and patches until the river reaches the sea. Bursting the dam is worth every muddy minute.
ageMin: 4
ageMax: 7
durationMin: 40
setupMin: 4
difficulty: medium
setting: outdoor
playersMin: 2
playersMax: 5
mess: high
adult: joins
moments: []
skills: [Experimenting, Noticing nature, Building]
benefits:
  - Each pour tests whether the channel really slopes all the way.
  - Crumbling banks show in small how rivers carve the land.
  - A wall that holds back water has to be packed thick and firm.
supplies:
  - materialId: soil
    label: A patch of bare soil or damp sand where digging is allowed
    alternatives: [sand]
  - materialId: water
    label: About 8 liters (2 gallons) of water, in bottles filled before you start
  - materialId: spoons
    label: A big, old spoon for each digger
hazards: [W-sun]
steps:
  - Heap up a mountain as high as your child's shin and pat it hard. Scoop a shallow sea one step away.
  - Have your child carve a river from the peak to the sea, pressing its bed smooth with the spoon.
  - Pour at the top until the ground is soaked and the river runs. Let them dig out any place where it stalls.
  - Build a dam halfway along, as thick as a fist. Add a village of little lumps just below it.
  - Pour slowly until a lake forms, patching leaks as they appear. Count down and let your child poke through the dam.
  - Rebuild with a side channel that might save the village, and flood it again. Fill in the holes before you go.
say:
  - It's leaking on your side!
  - Which way will the water choose?
easier: Dig one short, straight river and simply pour.
harder: Split the river in two and get both branches flowing at once.
olderChild: null
keywords: [mud play, sandpit, diggers, canals, messy play, engineering]
