id: big-circle-little-circle
title: Big Circle, Little Circle
emoji: ⭕
summary: Bang a cup into paint and cover a page with circles.
description: A toddler's favorite move, banging a cup down, leaves a circle when there is paint on the bottom. A bowl makes a much bigger one.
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
  - Printing with a cup and a bowl shows that a circle can be any size.
  - Deciding where each ring lands makes the picture their own.
supplies:
  - materialId: paint
    label: 2 spoonfuls of non-toxic washable paint
  - materialId: paper
    label: 4 large sheets of paper
  - materialId: plastic-cups
    label: A small plastic cup
  - materialId: plastic-bowls
    label: A plastic bowl with a wide, flat base
hazards: []
safetyNote: Clear away any soggy scraps of paper before they can be mouthed.
steps:
  - Sit your child on a wipeable floor, sleeves rolled up. Smear the paint on one sheet and lay a clean one beside it.
  - Press the bottom of the bowl in the paint, then on the clean page. Let your child pick it up to find the circle.
  - Dip only the bottom of the cup, since its rim may go to their mouth. Let them bang little circles around the big one.
  - Swap in fresh pages as they fill. Point out the roundest circle before you wash hands.
say:
  - Big circle!
  - Little circle.
  - Stamp, stamp!
easier: Stand the cup on the page yourself, and let your child knock it over to find the circle.
harder: Print a row that goes big, little, big, little.
olderChild: Print the big circles for the little one to decorate, then join some into a snowman.
keywords: [circle printing, shape painting, messy play, stamping]
