id: tree-hug-measuring
title: Tree Hug Measuring
emoji: 🌳
summary: Hug tree after tree to find the thinnest and the widest.
description: Some trunks fit inside two small hands. Others are too wide for both of you together. The search for the biggest hug gives a short stroll a goal.
ageMin: 1
ageMax: 4
durationMin: 10
setupMin: 0
difficulty: easy
setting: outdoor
playersMin: 2
playersMax: 5
mess: low
adult: joins
moments: []
skills: [Shapes and measuring, Noticing nature]
benefits:
  - Reaching around a trunk lets the whole body feel thin and wide.
  - Visiting several trees shows that no two grow alike.
supplies: []
hazards: [W-sun, W-nature]
safetyNote: Check each trunk first. Skip any with vines, thorns, ants or caterpillars.
steps:
  - Walk or carry your child to a thin tree, well away from traffic. Wrap your hands around it and invite theirs.
  - Move on to a thicker one and hug it together. Wiggle your fingers where they meet.
  - Look for a trunk so wide that your fingers can't touch. Stretch and groan as you try.
  - Go back and give the widest tree one more squeeze as its prize.
say:
  - Thin tree.
  - So wide!
  - Big hug!
easier: Keep your child on your hip and reach around each trunk with your free arm.
harder: Have them guess from a distance whether their fingers will meet.
olderChild: Count how many of your hands fit around each trunk, and keep track of the record.
keywords: [trees, park, thick and thin, nature walk]
