id: dinosaur-dig-sensory-bin
title: Dinosaur Dig Sensory Bin
emoji: 🦕
summary: Sweep sand away, bit by bit, to uncover buried dinosaurs.
description: A spike pokes out of the sand, and something bigger lies below. Your child burrows with their fingers, then brushes like a fossil hunter. Any plastic animals can play the dinosaurs.
ageMin: 2
ageMax: 5
durationMin: 15
setupMin: 4
difficulty: easy
setting: outdoor
playersMin: 1
playersMax: 3
mess: high
adult: nearby
moments: []
skills: [Using the senses, Hand control]
benefits:
  - Buried fingers learn to tell loose grains from a hard, scaly back.
  - Short, light brush strokes take a steady wrist.
supplies:
  - materialId: sand
    label: About 4 liters (1 gallon) of slightly damp play sand
  - materialId: toy-animals
    label: 4 hand-sized plastic dinosaurs or animals
  - materialId: food-containers
    label: A big, wide plastic tub
    alternatives: [plastic-bowls]
  - materialId: paintbrush
    label: A dry, chunky paintbrush
hazards: [W-sun]
safetyNote: Play out of the wind, and have your child brush away from their face.
steps:
  - Lay the dinosaurs in the tub and cover them with sand. Leave the tip of one tail showing.
  - Sweep around the tail twice, then give your seated child the brush. Let them uncover the rest.
  - Suggest sliding both hands deep under the sand to feel for the others. Sit back while they dig.
  - Admire each find as they dust it off. Most children bury them all again right away.
  - Line up the dinosaurs as a museum, and brush off the fossil hunter last.
say:
  - I think that's a foot!
  - The sand feels cool down deep.
easier: Leave every head poking out, ready to pull.
harder: Uncover a whole dinosaur with the brush alone, without letting it move.
olderChild: Bury the dinosaurs again, and press a trail of their footprints for the little one to follow.
keywords: [sensory bin, dinosaurs, fossils, sandpit, messy play, tuff tray]
