id: footprint-detective
title: Footprint Detective
emoji: 🔎
summary: Print the feet of every suspect to learn which toy left a trail of paint.
description: Somebody has walked right across your clean paper, and nobody is owning up. Your child takes footprints, compares them and cracks the case.
ageMin: 3
ageMax: 7
durationMin: 25
setupMin: 5
difficulty: medium
setting: either
playersMin: 2
playersMax: 4
mess: high
adult: joins
moments: []
skills: [Problem solving, Experimenting]
benefits:
  - Clearing suspects one at a time is reasoning by elimination.
  - Making a print to check a hunch puts a guess to the test.
supplies:
  - materialId: toy-animals
    label: 5 washable toy animals with different feet, or cars with different wheels
    alternatives: [toy-vehicles]
  - materialId: paint
    label: 2 spoonfuls of washable paint
  - materialId: paper
    label: 15 sheets of paper
  - materialId: washcloth
    label: An old damp cloth
hazards: []
steps:
  - Spread the paint on a folded sheet of paper. Secretly run one toy through it and across a clean sheet, then wipe that toy well.
  - Line up all five suspects and show your child the trail. Ask who looks guilty.
  - Have them dip each suspect and make its tracks on a sheet of its own.
  - Lay the sheets by the trail and compare size, shape and spacing. Send the innocent home until only one is left.
  - Sentence the whole gang to a good wipe. Then shut your eyes while your child sets a case for you.
say:
  - These marks are much too wide.
  - How can you tell, detective?
easier: Use two suspects, one huge and one small.
harder: Have two culprits cross each other's trails.
olderChild: null
keywords: [mystery, messy play, dinosaurs, police, animal tracks]
