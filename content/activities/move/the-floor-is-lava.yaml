id: the-floor-is-lava
title: The Floor Is Lava
emoji: 🌋
summary: Cross the room on cushion islands to rescue stranded teddies.
description: The carpet has turned to bubbling lava, and three friends are stuck on the far side. After each rescue an island sinks, so the next trip needs a new plan.
ageMin: 3
ageMax: 7
durationMin: 15
setupMin: 2
difficulty: medium
setting: indoor
playersMin: 1
playersMax: 4
mess: low
adult: nearby
moments: [energy]
skills: [Balance, Problem solving]
benefits:
  - Standing on squashy islands makes feet and ankles work to stay level.
  - A gap too wide to step is a puzzle with more than one answer.
supplies:
  - materialId: cushions
    label: 5 or 6 flat cushions
    alternatives: [towel]
  - materialId: stuffed-animals
    label: 3 stuffed animals to rescue
hazards: [W-space]
safetyNote: Lay the islands on carpet so they cannot skid. On a hard floor, cross on hands and knees.
steps:
  - Lay the cushions across the floor, one small step apart. Put the animals at the far end.
  - Count down from five and shout that the floor is lava, and the furniture too. Your child must be on an island by then.
  - Send them across to bring back one animal. A foot in the lava means a loud sizzle and a fresh start.
  - Take one island away after each rescue. Let them pick up the one behind and lay it ahead.
  - Blow hard together to cool the lava once everyone is saved.
say:
  - The floor is lava!
  - That gap is huge. What could you move?
easier: Keep all the islands, with their edges touching.
harder: Make the whole crossing with only two islands.
olderChild: null
keywords: [stepping stones, hot lava, volcano, rainy day, islands]
