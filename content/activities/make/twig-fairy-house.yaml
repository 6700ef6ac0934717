id: twig-fairy-house
title: Twig Fairy House
emoji: 🧚
summary: Build a tiny home of sticks and leaves at the foot of a tree.
description: Somebody very small needs a place to stay tonight. Once the walls are up, children can spend ages on carpets, fences and a front path.
ageMin: 4
ageMax: 7
durationMin: 40
setupMin: 0
difficulty: medium
setting: outdoor
playersMin: 1
playersMax: 4
mess: medium
adult: nearby
moments: []
skills: [Building, Imagination, Noticing nature]
benefits:
  - Leaning twigs teaches which angles hold and which slip.
  - Planning for a tiny guest means picturing life at their size.
  - Your child sorts through what is stiff, soft or rainproof.
supplies:
  - materialId: sticks
    label: About 20 fallen twigs, no longer than a forearm
  - materialId: leaves
    label: 2 handfuls of fallen leaves
  - materialId: stones
    label: A few small stones
    optional: true
hazards: [W-sun]
safetyNote: Carry twigs low and at a walk, and keep hands out of holes.
steps:
  - Find a nook between tree roots, far from traffic. Ask who might live there, such as a fairy, an elf or a beetle.
  - Have your child gather a builder's pile of twigs and leaves.
  - Show how to push one twig's end into the ground and lean it on the trunk. Let them add a close row.
  - Have them layer leaves over the slope from the bottom up, keeping one side open as a door.
  - Let them add a carpet, a fence and a winding path.
  - Take the tour on two walking fingers, then tiptoe away so the owner can move in.
say:
  - This would keep me dry if I were tiny.
  - Where will they eat breakfast?
easier: Lay twigs flat across two roots for a roof that cannot slip.
harder: Build a second house that stands alone, starting with three forked twigs.
olderChild: null
keywords:
  [fairies, fairy garden, mini den, elf house, forest school, nature craft]
