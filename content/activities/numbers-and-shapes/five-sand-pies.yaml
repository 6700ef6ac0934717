id: five-sand-pies
title: Five Sand Pies
emoji: 🥧
summary: Turn out a row of sand pies and count down as a giant squashes them.
description: You bake, and your child is the giant who flattens one pie at a time. Each time you turn back to count, there is one fewer. You simply cannot understand it.
ageMin: 2
ageMax: 5
durationMin: 15
setupMin: 2
difficulty: easy
setting: outdoor
playersMin: 2
playersMax: 4
mess: medium
adult: joins
moments: []
skills: [Counting, Using the senses]
benefits:
  - Squashing one and counting the rest is taking away in action.
  - Packing damp sand gives hands a cool, crumbly texture to explore.
supplies:
  - materialId: sand
    label: A patch of damp sand
  - materialId: plastic-cups
    label: A plastic cup
    alternatives: [plastic-bowls]
hazards: [W-sun]
safetyNote: Look through the sand first for anything sharp, small or left by an animal.
steps:
  - Pack the cup with damp sand together and turn out five pies in a row.
  - Count them proudly. Cover one eye and say you hope no giant squashes one.
  - Let your child flatten a pie with a hand or foot.
  - Count again, pointing at each, and be amazed that there are only four. If several went at once, be more amazed.
  - Carry on down to zero, then hire the giant to help bake a new row.
say:
  - I'm sure I had five!
  - Who has been stepping on my pies?
  - Zero. Not a crumb left.
easier: Bake two pies at a time.
harder: Start with ten, and have the giant tell you how many are left before you count.
olderChild: Bake new pies as fast as the little one squashes them, and try to get the row up to ten.
keywords: [sandbox, sandpit, beach, counting backward, subtraction]
