id: shape-hunt
title: Shape Hunt
emoji: 📷
summary: Snap pictures of circles and rectangles with a camera made of fingers.
description: Shapes are hiding in clocks, doors and tiles all around you. Your child is the photographer who tracks them down, without even leaving their seat.
ageMin: 3
ageMax: 6
durationMin: 10
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 5
mess: low
adult: leads
moments: [waiting, cooking]
skills: [Shapes and measuring, Counting]
benefits:
  - Spotting a circle in a clock links shape names to real life.
  - Keeping track of three snapshots gives counting a purpose.
supplies: []
hazards: [W-kitchen]
steps:
  - Seat your child somewhere low with a good view. Have them peek through a frame of fingers and say "click."
  - Order three snapshots of circles. Name one to start them off, like a plate or a clock.
  - Ask what they caught after each click, and count the snapshots together.
  - Order three rectangles next, then one rare triangle.
  - Have them show you the best picture on their empty palm, and admire it.
say:
  - I need something round, with no corners.
  - What did you catch?
  - I never noticed that one!
easier: Hunt only for circles, and hint at where to look.
harder: Ask for solid shapes, such as a cylinder, a cube and a sphere.
olderChild: Snap one shape hiding inside another, then describe your picture until someone finds the spot.
keywords: [shape spotting, circles, triangles, restaurant game, geometry]
