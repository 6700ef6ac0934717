id: chalk-shape-dash
title: Chalk Shape Dash
emoji: 🔺
summary: Run to the shape that is called, then drive all the way around its edge.
description: Each giant chalk shape is a racetrack. Circles go vroom without a break, but every corner needs a stop and a beep. Your child learns the shapes with their feet.
ageMin: 2
ageMax: 5
durationMin: 15
setupMin: 2
difficulty: easy
setting: outdoor
playersMin: 2
playersMax: 6
mess: medium
adult: leads
moments: [energy]
skills: [Shapes and measuring, Running and jumping]
benefits:
  - Beeping at corners shows what makes a triangle different from a square.
  - Dashing and braking between tracks builds control at speed.
supplies:
  - materialId: chalk
    label: 1 piece of chunky chalk
hazards: [W-sun]
safetyNote: Draw on a dry playground or patio where no vehicles can come.
steps:
  - Draw a circle, a square and a triangle, each two big steps wide and five steps apart.
  - Call out a shape, point to it and run there with your child.
  - Drive along its line with pretend steering wheels. Stop at each corner to beep before turning.
  - Call a different shape after each lap. Let your child call some for you.
  - Ask them to park inside their favorite and switch off the engine.
say:
  - Three beeps. It's a triangle!
  - This one has no corners at all.
easier: Draw only a circle and a square, and lead every lap.
harder: Call a number of corners in place of the shape's name.
olderChild: Draw a track with five or six corners and give the little one a tour of it.
keywords: [sidewalk chalk, shape run, race cars, playground]
