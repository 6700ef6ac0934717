id: toilet-roll-binoculars
title: Toilet Paper Roll Binoculars
emoji: 🔭
summary: Decorate two tubes, tape them together, and go spotting.
description: This craft is ready to play with in minutes. Seen through two small circles, even your own hallway looks worth exploring.
ageMin: 3
ageMax: 5
durationMin: 15
setupMin: 2
difficulty: easy
setting: either
playersMin: 2
playersMax: 4
mess: low
adult: joins
moments: []
skills: [Building, Hand control, Imagination]
benefits:
  - Joining two parts gives your child a tool they made themselves.
  - One hand turns the tube while the other one draws.
  - Peering around like an explorer sets off pretend play.
supplies:
  - materialId: cardboard-tubes
    label: 2 toilet paper tubes each
  - materialId: markers
    label: A few washable markers
    alternatives: [crayons]
  - materialId: tape
    label: 2 strips of masking tape, each as long as your forearm
hazards: []
safetyNote: Stand still to look through the tubes, and keep them pointed away from bright light.
steps:
  - Have your child cover both tubes in stripes, spots or jungle scribbles.
  - Hold the tubes side by side while they wind tape around each end.
  - Draw a dial on top for focusing. Stand across the room and wave until they find you.
  - Call out things to spot, such as something red or something up high.
  - Trade jobs and let your child choose one last rare thing for you to find.
say:
  - Around goes the tape. Press it flat.
  - Explorer, what can you see from there?
easier: Decorate a single tube and call it a telescope.
harder: Have your child tear the tape and line up the tubes alone.
olderChild: Make your own pair, then pose across the room as a rare animal for the little one to spot.
keywords:
  [
    toilet rolls,
    loo roll craft,
    cardboard tube craft,
    safari,
    explorer,
    recycling,
  ]
