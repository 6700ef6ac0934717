id: painting-with-water
title: Painting With Water
emoji: 🖌️
summary: Brush big dark marks on a wall or path and watch them fade.
description: Plain water turns brick, wood and concrete dark, just like real paint. The marks dry away, so there is always room for more.
ageMin: 1
ageMax: 4
durationMin: 15
setupMin: 2
difficulty: easy
setting: outdoor
playersMin: 2
playersMax: 4
mess: medium
adult: joins
moments: []
skills: [Drawing and creating, Hand control]
benefits:
  - Marks that vanish invite big, bold tries.
  - Dipping and brushing work the wrist and shoulder together.
supplies:
  - materialId: water
    label: A splash of water, about 1 cm (half an inch) deep
  - materialId: plastic-cups
    label: A plastic cup
  - materialId: paintbrush
    label: A clean, chunky brush for each painter
    alternatives: [washcloth]
hazards: [W-sun]
safetyNote: Choose a spot that no car can reach, where the ground feels cool. Keep your child seated while they hold the brush.
steps:
  - Sit together by a dry, unpainted wall, smooth fence or patch of concrete. Keep the cup of water in your own hand.
  - Dip the brush and paint one fat stripe. Dip it again and pass it to your child.
  - Let them dab and sweep. Wet their palm too, and press it down to leave a print.
  - Pick one brick or board and paint every bit of it together. Admire your work, and empty the cup.
say:
  - Dip, dip, swish!
  - All gone!
easier: Wet your child's hands and let them pat the ground from your lap.
harder: Try to paint a whole face before the first line dries.
olderChild: Paint a long snake, and let the little one dab on its spots before it fades.
keywords: [water painting, mark making, backyard, summer, water play]
exceptions:
  - word: paint
    reason: The only paint is plain water.
