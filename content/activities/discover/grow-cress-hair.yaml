id: grow-cress-hair
title: Grow Green Hair
emoji: 🌱
summary: Sow seeds in a cup with a face, and watch its hair come in day by day.
description: Planting a cress head takes fifteen minutes today. After that there is something to check each morning. Cress needs its first haircut in about a week, and grass in two or three.
ageMin: 3
ageMax: 7
durationMin: 15
setupMin: 2
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 4
mess: medium
adult: joins
moments: []
skills: [Noticing nature, Helping and self-care]
benefits:
  - With no dirt in the way, your child sees a root leave its seed.
  - A daily drink gives them a living thing to look after.
supplies:
  - materialId: seeds
    label: 1 teaspoon of cress or untreated grass seeds
  - materialId: plastic-cups
    label: A small plastic cup
  - materialId: paper-towels
    label: 4 paper towels
  - materialId: water
    label: Half a cup (120 ml) of water
  - materialId: stickers
    label: A few stickers, for the face
    optional: true
hazards: []
safetyNote: This crop is for looking at, so do not eat it. Throw it out if it smells musty.
steps:
  - Let your child name the cup, and give it eyes and a mouth if you have stickers.
  - Have them wet the paper towels and scrunch them in, almost to the rim. Pat the top flat.
  - Tip the seeds into their palm to sprinkle in one layer. Press them down with a fingertip.
  - Choose a bright spot that your child can see from the floor. Add a small splash each morning, so the paper stays damp.
  - Wait until the hair is as long as a finger, then let your child pinch it into a style.
say:
  - There's a tiny plant asleep in each one.
  - What changed while we were sleeping?
easier: Pack the cup yourself and leave the sprinkling to your child.
harder: Grow a second cup in a dark closet and compare their hair.
olderChild: null
keywords:
  [cress heads, growing cress, planting seeds, gardening, spring, grass head]
