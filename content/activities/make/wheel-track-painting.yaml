id: wheel-track-painting
title: Wheel Track Painting
emoji: 🚜
summary: Drive toy trucks through paint and see the tracks they leave.
description: A child who walks past the art things will often stop for a truck. Each set of tires prints its own bumpy pattern.
ageMin: 1
ageMax: 4
durationMin: 15
setupMin: 3
difficulty: easy
setting: either
playersMin: 2
playersMax: 4
mess: high
adult: joins
moments: []
skills: [Drawing and creating, Experimenting]
benefits:
  - Steering makes long lines and curves with no tricky grip to learn.
  - Swapping trucks shows that different wheels leave different marks.
supplies:
  - materialId: toy-vehicles
    label: 2 chunky, washable push trucks with wheels that can't come off
  - materialId: paint
    label: 2 tablespoons of non-toxic washable paint
  - materialId: small-boxes
    label: 2 cardboard boxes, opened out flat
    alternatives: [large-box]
  - materialId: washcloth
    label: A wet washcloth
hazards: []
safetyNote: Stay within reach, and steer a painty truck back to the cardboard if it heads for a mouth.
steps:
  - Lay the cardboard plain side up on a floor you can mop. Spread a thin patch of paint at one end.
  - Roll a truck back and forth in the paint, then drive it over to your child.
  - Let them push it wherever they like. When the tracks fade, steer back to the paint to fill up.
  - Park both trucks on the washcloth and rub wheels and hands clean.
say:
  - Brrrm, brrrm!
  - Look, tracks!
easier: Roll the truck slowly toward your seated child, and let them bat it away.
harder: Try to drive a full circle, then a zigzag.
olderChild: Lay a winding track with the second truck for the little one to drive across.
keywords: [cars, trucks, diggers, tire prints, messy play, tuff tray]
