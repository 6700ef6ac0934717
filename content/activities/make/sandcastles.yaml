id: sandcastles
title: Sandcastles
emoji: 🏰
summary: Fill, pat, flip and lift to raise a castle of sand towers.
description: The slow lift of the cup is a little drama every time. Young builders love to flatten each tower, while older ones add walls and a gate.
ageMin: 2
ageMax: 7
durationMin: 20
setupMin: 1
difficulty: easy
setting: outdoor
playersMin: 2
playersMax: 5
mess: high
adult: joins
moments: []
skills: [Building, Experimenting]
benefits:
  - Packing a firm base shows what keeps a tower standing.
  - Crumbled tries reveal how damp and dry sand behave.
supplies:
  - materialId: sand
    label: A sandbox with damp sand
  - materialId: plastic-cups
    label: A sturdy plastic cup each
  - materialId: spoons
    label: A big spoon each
hazards: [W-sun]
safetyNote: Check the sand for litter and animal mess, and keep holes shallow.
steps:
  - Dig down to the darker, damp sand. It is ready if a squeezed handful holds its shape.
  - Have your child spoon it into a cup and pat it down hard.
  - Flip the cup fast, tap the bottom three times, and lift it slowly together.
  - Build a ring of towers. Push up ridges between them for walls, and poke in peepholes.
  - Choose an ending. Let the castle stand for the next visitor, or stomp it flat like giants.
say:
  - Pat, pat, pat. Nice and tight.
  - Will this one stand up?
easier: Turn out the towers yourself, and let your child do the tapping and squashing.
harder: Pack a hill in the middle and tunnel in from both sides until your fingers meet.
olderChild: null
keywords: [sand castle, sandpit, sandbox, digging, summer, messy play]
