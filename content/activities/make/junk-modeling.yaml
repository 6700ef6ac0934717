id: junk-modeling
title: Junk Modeling
emoji: 🤖
summary: Tape boxes and tubes into a machine the world has never seen.
description: The recycling pile is full of robot parts. Your child picks a chore that nobody likes, then invents a contraption to do it.
ageMin: 4
ageMax: 7
durationMin: 30
setupMin: 5
difficulty: medium
setting: indoor
playersMin: 1
playersMax: 4
mess: medium
adult: nearby
moments: []
skills: [Building, Imagination, Problem solving]
benefits:
  - Attaching round things to flat ones teaches ways of joining.
  - Seeing a nozzle in an old tube stretches the imagination.
  - A part that falls off is a chance to try another fix.
supplies:
  - materialId: small-boxes
    label: 4 or 5 clean, empty boxes
  - materialId: cardboard-tubes
    label: 3 cardboard tubes
  - materialId: tape
    label: Masking tape
  - materialId: markers
    label: Washable markers
    alternatives: [crayons]
hazards: [W-allergy]
steps:
  - Spread out the junk. Hang fifteen strips of tape from the table edge, ready to grab.
  - Ask your child what job the machine should do, such as finding lost things or tickling monsters.
  - Have them choose a body and try parts in different places before taping anything.
  - Let them build. If a tube wobbles, suggest strips that run half up the tube and half along the box.
  - Ask for controls, drawn on with markers, and a name for the invention.
  - Come and watch the first demonstration, complete with noises.
say:
  - I wonder what comes out of that end.
  - It fell off, and you found another way.
easier: Start with one box and add only two arms and a face.
harder: Include a part that really moves, like a hatch with a tape hinge.
olderChild: null
keywords:
  [
    junk modelling,
    recycled craft,
    robots,
    inventions,
    cardboard boxes,
    toilet rolls,
  ]
