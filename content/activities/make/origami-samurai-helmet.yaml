id: origami-samurai-helmet
title: Origami Samurai Helmet
emoji: 🏯
summary: Fold a square of newspaper into a horned helmet to wear.
description: Children in Japan fold this helmet, the kabuto, for Children's Day. A big square fits a child, and a small one fits a fist or a teddy.
ageMin: 5
ageMax: 7
durationMin: 20
setupMin: 2
difficulty: hard
setting: indoor
playersMin: 2
playersMax: 4
mess: low
adult: leads
moments: []
skills: [Hand control, Shapes and measuring]
benefits:
  - Matching corners and pressing creases takes careful fingers.
  - Your child sees squares turn into triangles and back again.
supplies:
  - materialId: newspaper
    label: A newspaper square each, about 50 cm (20 inches) wide, or smaller plain paper
    alternatives: [paper]
hazards: []
safetyNote: Paper edges can nick fingers, so press creases flat from above.
steps:
  - Sit side by side with a square each. Fold it corner to corner, and turn the triangle to point at you.
  - Bring both top corners down to the bottom point, making a diamond.
  - Fold those two loose tips straight up to the top point.
  - Bend each tip outward, so it pokes past the edge like a horn.
  - Lift one layer of the bottom point and fold it two-thirds of the way up the helmet. Fold its lower edge up as a brim.
  - Turn the helmet over and fold the last bottom triangle all the way up.
  - Open the pocket underneath, try it on, and bow to each other.
say:
  - Point meets point, then press it flat.
  - Greetings, brave samurai.
easier: Line up each fold yourself, and have your child press the crease.
harder: Fold a second, tiny helmet from memory.
olderChild: null
keywords: [origami, kabuto, paper hat, paper folding, japan]
