id: stick-triangle-puzzles
title: Stick Triangle Puzzles
emoji: ⛺
summary: Build more shapes than seems possible from a handful of sticks.
description: One triangle takes three sticks, so two must take six. Or must they? These old puzzles seem impossible right up until the trick clicks.
ageMin: 5
ageMax: 7
durationMin: 20
setupMin: 0
difficulty: hard
setting: outdoor
playersMin: 1
playersMax: 3
mess: low
adult: nearby
moments: []
skills: [Shapes and measuring, Problem solving]
benefits:
  - Building shapes side by side shows that one edge can belong to two.
  - Moving pieces until it clicks builds patience with a hard problem.
supplies:
  - materialId: sticks
    label: 12 straight, blunt sticks, each about as long as your hand
hazards: [W-sun]
safetyNote: Walk while carrying sticks, and do any snapping yourself, away from faces.
steps:
  - Collect the sticks together and clear a flat patch of ground.
  - Ask for one triangle, then for two triangles from only five sticks. The trick is to share a side.
  - Ask for three triangles from seven sticks. They fit in a row, pointing up, down, up.
  - Try four triangles from nine. One answer is a big triangle with a small one upside down inside.
  - Switch to squares, making two from seven sticks and then four from twelve.
  - Let your child invent a last puzzle to stump you.
say:
  - Could one stick do two jobs?
  - I can see a big one around the little ones.
easier: Lay out each answer with one stick missing.
harder: Take two sticks from the four squares to leave just two squares, one big and one small.
olderChild: null
keywords: [stick shapes, brain teasers, forest school, geometry]
