id: painted-footprint-patterns
title: Painted Footprint Patterns
emoji: 🐾
summary: Paint each foot a different color and see what pattern a walk makes.
description: Walking prints red, blue, red, blue, all by itself. Change the moves and the pattern changes too. You read each trail and try to work out how it was made.
ageMin: 4
ageMax: 7
durationMin: 20
setupMin: 5
difficulty: medium
setting: outdoor
playersMin: 2
playersMax: 3
mess: high
adult: joins
moments: []
skills: [Sorting and patterns, Balance, Drawing and creating]
benefits:
  - Seeing moves turn into prints shows one pattern in two forms.
  - Placing each painted foot with care builds balance.
supplies:
  - materialId: paint
    label: 2 colors of washable paint
  - materialId: paintbrush
    label: 2 chunky brushes
  - materialId: large-box
    label: A large box with no staples, opened into a long strip
  - materialId: towel
    label: An old damp towel
hazards: [W-sun]
safetyNote: Painted feet are slippery. Keep to slow steps, stay beside your child and wipe their soles before they leave the grass.
steps:
  - Lay the cardboard on grass. Sit your child at one end and brush a thin coat on each bare sole, one color per foot.
  - Walk beside them as they cross it. Chant the colors of the trail together.
  - Repaint and try a new rule. They tap the front foot down twice before stepping onto it, then take a plain step with the other.
  - Let them invent a secret rule, using heels, toes or sideways feet. Stop them halfway and guess the next print.
  - Fill the cardboard with trails, then wipe those feet clean.
say:
  - Red, red, blue. Red, red, blue.
  - I think a heel comes next!
easier: Keep to plain walking, and ask which color will land next.
harder: Plan a rule with four prints and repeat it three times without a mistake.
olderChild: null
keywords: [foot painting, messy play, patterns, backyard, sensory]
