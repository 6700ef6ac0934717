id: treasure-map
title: Treasure Map
emoji: 🗺️
summary: Map the room as a pirate island, then let X mark the spot.
description: The sofa becomes Snoring Mountain and the table becomes Crumb Cave. It is a thrill when a mark on paper turns out to match real treasure in a real place.
ageMin: 5
ageMax: 7
durationMin: 35
setupMin: 2
difficulty: medium
setting: indoor
playersMin: 2
playersMax: 4
mess: low
adult: joins
moments: []
skills: [Problem solving, Shapes and measuring, Drawing and creating]
benefits:
  - Getting from a mark to a place takes step-by-step reasoning.
  - Seeing furniture from above turns it into shapes and gaps.
  - Inventing an island gives drawing a purpose.
supplies:
  - materialId: paper
    label: A large sheet of paper
    alternatives: [paper-bag]
  - materialId: crayons
    label: Crayons in several colors
    alternatives: [markers]
  - materialId: spoons
    label: 3 spoons for pirate silver
hazards: [W-hunt]
steps:
  - Draw the outline of the room and mark its door. Turn the paper to match the real thing.
  - Ask your child to add five big pieces of furniture, as a fly on the ceiling would see them.
  - Give each a pirate name. Let them add sea monsters, then crumple and flatten the map to age it.
  - Have them cover their eyes while you tuck one spoon out of sight. Draw an X at exactly that place.
  - Ask them to put a finger where they are standing, trace a route and then walk it.
  - Trade jobs, with a new color for each X.
  - Hide all three for the final voyage, then roll up the map to keep.
say:
  - The X is between the cave and the door.
  - Silver! Well steered, captain.
easier: Walk the room first, touching each real thing and then its picture.
harder: Hand over the map upside down, so they must line it up themselves.
olderChild: null
keywords: [pirates, x marks the spot, map making, rainy day, explorers]
