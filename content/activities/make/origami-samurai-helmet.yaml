id: origami-samurai-helmet
title: Origami Samurai Helmet
emoji: 🏯
summary: Fold a sheet of newspaper into a horned helmet to wear.
description: Children in Japan fold this helmet, the kabuto, for Children's Day. A full newspaper spread fits a child, and a smaller page fits a fist or a teddy.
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
    label: A big double page of newspaper each, or plain paper for a mini helmet
    alternatives: [paper]
hazards: []
safetyNote: Paper edges can nick fingers, so press creases flat from above.
steps:
  - Fold one corner of each sheet across, so a short edge lies along a long edge. Tear off the leftover strip and keep the triangle.
  - Sit beside your child, with each triangle's long, folded edge at the top. Fold both top corners down to the bottom point, making a diamond.
  - Lift the two tips you just brought down, and fold them up to the top point.
  - Fold those same tips outward on a slant, so each pokes past the edge like a horn.
  - Fold up only the front layer of the bottom point. Stop with its tip between the horns, a little below the top.
  - Fold that flap's bottom edge up once more, along the diamond's widest line. This makes the brim.
  - Fold the last bottom triangle up behind the helmet. Open the pocket underneath, try it on, and bow to each other.
say:
  - Point meets point, then press it flat.
  - Greetings, brave samurai.
easier: Line up each fold yourself, and have your child press the crease.
harder: Fold a second, tiny helmet from memory.
olderChild: null
keywords: [origami, kabuto, paper hat, paper folding, japan]
