id: chalk-family-tree
title: Chalk Family Tree
emoji: 🌳
summary: Draw a tree big enough to walk on, with someone you love on every branch.
description: Your child decides who belongs, and friends and pets count too. Then they stroll out along each branch to pay a visit. Every stop earns a true story they have never heard.
ageMin: 3
ageMax: 7
durationMin: 20
setupMin: 1
difficulty: easy
setting: outdoor
playersMin: 2
playersMax: 5
mess: medium
adult: joins
moments: []
skills: [Playing together, Drawing and creating]
benefits:
  - Standing among all those faces shows your child how many people care about them.
  - Picking one detail for each person is the start of drawing portraits.
supplies:
  - materialId: chalk
    label: 3 or 4 colors of chunky chalk
hazards: [W-sun]
safetyNote: Draw on a patio or playground where chalk is allowed and no cars go.
steps:
  - Draw a trunk on the ground, three big steps long. Stand your child at the bottom and ask who belongs in their tree.
  - Add a long branch for each name, up to about six. Have them draw a round face at its tip.
  - Give each face one clue together, like a beard, curls or a favorite color.
  - Let them tiptoe out to each person in turn. Tell one small true story at each stop, like the day that person first met them.
  - Scribble green all over the treetop, then meet at the trunk for a hug.
say:
  - Who needs a branch next?
  - She held you when you were brand new.
easier: Draw three faces yourself and let your child add the hair.
harder: Draw vines between people who are linked, and work out who is whose sister or son.
olderChild: null
keywords: [family tree, sidewalk chalk, relatives, grandparents, family stories]
