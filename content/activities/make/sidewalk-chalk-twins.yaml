id: sidewalk-chalk-twins
title: Sidewalk Chalk Twins
emoji: 🧒
summary: Draw around your child, then dress up their life-size twin.
description: Children love standing up to see how big they really are. Their chalk twin can have green hair, wings or anything else they like.
ageMin: 2
ageMax: 6
durationMin: 20
setupMin: 1
difficulty: easy
setting: outdoor
playersMin: 2
playersMax: 5
mess: medium
adult: joins
moments: []
skills: [Drawing and creating, Imagination]
benefits:
  - Filling in a body outline shows where eyes, hands and feet belong.
  - Picking a costume lets your child picture being someone else.
supplies:
  - materialId: chalk
    label: 3 or 4 pieces of chunky chalk
hazards: [W-sun]
safetyNote: Draw on a patio or playground, well away from cars and cyclists. Check with your hand that the ground is cool.
steps:
  - Find a smooth, clean patch of concrete that no car can reach. Have your child lie on it like a starfish, in the shade.
  - Draw quickly all the way around them. Help them up to meet their twin.
  - Add two eyes, then hand over the chalk for hair, a smile and a colorful outfit.
  - Draw something amazing to finish the look, such as wings or a dinosaur tail.
  - Let your child lie back in the outline to try it all on.
say:
  - Around your elbow, down to your toes.
  - What does your twin need next?
easier: Trace just their feet while they stand, and let them scribble inside.
harder: Lie down in a running pose and have your child trace you.
olderChild: Draw the world around the twin, such as a jungle, a stage or outer space.
keywords: [pavement chalk, chalk drawing, body outline, backyard, outdoor art]
