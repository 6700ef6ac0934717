id: big-circle-little-circle
title: Big Circle, Little Circle
emoji: ⭕
summary: Bang cups into paint and cover a page with rings.
description: A toddler's favorite move, banging a cup, leaves a perfect circle when there is paint on the rim. A bowl makes a giant one to fill with little ones.
ageMin: 1
ageMax: 4
durationMin: 15
setupMin: 4
difficulty: easy
setting: either
playersMin: 2
playersMax: 4
mess: high
adult: joins
moments: []
skills: [Shapes and measuring, Drawing and creating]
benefits:
  - Printing with two rims shows that a circle can be any size.
  - Deciding where each ring lands makes the picture their own.
supplies:
  - materialId: paint
    label: 2 spoonfuls of non-toxic washable paint
  - materialId: paper
    label: 4 large sheets of paper
  - materialId: plastic-cups
    label: A small plastic cup
    alternatives: [cardboard-tubes]
  - materialId: plastic-bowls
    label: A plastic bowl
hazards: []
safetyNote: Clear away any soggy scraps of paper before they can be mouthed.
steps:
  - Sit your child on a wipeable floor, sleeves rolled up. Smear the paint on one sheet and lay a clean one beside it.
  - Press the bowl's rim in the paint, then on the clean page. Let your child pick it up to find the circle.
  - Load the cup's rim and let them bang little circles inside and outside the big one. Smears are welcome.
  - Swap in fresh pages as they fill. Point out the roundest ring before you wash up.
say:
  - Big circle!
  - Little circle.
  - Stamp, stamp!
easier: Stand the cup on the page and let your child pat its base.
harder: Print a row that goes big, little, big, little.
olderChild: Print the big circles for the little one to fill, then join some rings into a snowman.
keywords: [circle printing, shape painting, messy play, stamping]
