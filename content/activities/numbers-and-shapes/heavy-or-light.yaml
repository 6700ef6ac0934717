id: heavy-or-light
title: Heavy or Light
emoji: ⚖️
summary: Turn your child into a balance scale that tips toward the heavier thing.
description: With something in each hand, your child creaks, wobbles and tilts. The heavier thing stays on to face a new challenger. Big things do not always win.
ageMin: 3
ageMax: 6
durationMin: 10
setupMin: 2
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 4
mess: low
adult: joins
moments: []
skills: [Shapes and measuring, Experimenting]
benefits:
  - Holding two things at once makes weight something to compare.
  - Guessing first and then testing shows that looks can fool us.
supplies:
  - materialId: toys
    label: 5 toys that fit in one hand, some solid and some fluffy
  - materialId: small-boxes
    label: An empty, light box that is bigger than the toys
  - materialId: vegetables
    label: A large potato, as a surprise challenger
    optional: true
hazards: []
safetyNote: Kneel to play, and use nothing heavy enough to hurt if it drops.
steps:
  - Have your child kneel with both palms out to the sides. Tap their nose to switch the scale on.
  - Place a toy on each palm. Ask them to creak and lean toward the heavier side.
  - Keep the heavier toy on and swap the other for a new one. Guess together before each weighing.
  - Stagger in with the empty box as if it weighs a ton. Let the scale find you out.
  - Cheer the heaviest thing of all, then take your own turn as the scale.
say:
  - Creeeak. Down goes that side!
  - How can it be so big and so light?
easier: Compare only things that feel very different.
harder: Line everything up from lightest to heaviest.
olderChild: Hunt for two light toys that together balance the champion.
keywords: [weighing, human balance scale, weight, science]
