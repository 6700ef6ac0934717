id: leaf-rubbing
title: Leaf Rubbing
emoji: 🍂
summary: Hide a leaf under paper, rub with a crayon, and see it appear.
description: The edge shows first, then every tiny vein. It feels like a magic trick, and it works for children who say they can't draw.
ageMin: 4
ageMax: 7
durationMin: 20
setupMin: 2
difficulty: medium
setting: outdoor
playersMin: 1
playersMax: 4
mess: low
adult: nearby
moments: []
skills: [Hand control, Noticing nature]
benefits:
  - A clear rubbing comes from finding just the right pressure.
  - The crayon picks out veins and edges that are easy to miss.
supplies:
  - materialId: leaves
    label: 5 fallen leaves that still bend
  - materialId: paper
    label: 2 sheets of thin paper
  - materialId: crayons
    label: 2 dark crayons with the wrappers peeled off
  - materialId: tray
    label: A tray to lean on
    optional: true
hazards: [W-sun]
safetyNote: Keep the leaf gathering within your sight, far from traffic and open water.
steps:
  - Have your child collect five different leaves that are not wet or crumbly.
  - Lay one bumpy side up on a smooth bench or tray, and cover it with paper.
  - Show them how to hold the page still and rub with the long side of a crayon.
  - Let them change leaf and color, overlapping the shapes until the page is full.
  - Mix up the real leaves and match each one to its picture.
say:
  - Here comes the stem!
  - Those lines look like tiny rivers.
easier: Hold the paper down with both your hands while your child rubs.
harder: Arrange the rubbings into a bird, with a different leaf for body, wings and tail.
olderChild: null
keywords: [crayon rubbing, autumn, fall leaves, nature art, park]
