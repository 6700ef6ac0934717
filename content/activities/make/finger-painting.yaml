id: finger-painting
title: Finger Painting
emoji: 🎨
summary: Dot on blue and yellow, swirl them into green, and keep the picture.
description: Fingers are the easiest brushes there are. You start with one color and your child with another, and a third appears where you meet.
ageMin: 1
ageMax: 4
durationMin: 15
setupMin: 3
difficulty: easy
setting: either
playersMin: 2
playersMax: 4
mess: high
adult: joins
moments: []
skills: [Drawing and creating, Using the senses]
benefits:
  - Seeing a trail follow a finger is where drawing begins.
  - Your child watches a new color appear under their own hands.
supplies:
  - materialId: paint
    label: A teaspoon each of blue and yellow non-toxic washable paint
  - materialId: paper
    label: 3 sheets of thick paper
    alternatives: [paper-plates]
  - materialId: tray
    label: A tray with a rim
  - materialId: washcloth
    label: A damp washcloth
hazards: []
safetyNote: Sit within reach, washcloth in hand, and wipe any finger that heads for a mouth or an eye.
steps:
  - Sit on a floor you can wipe, with a sheet of paper in the tray. Put yellow at your child's end and blue at yours.
  - Walk a blue fingertip toward them in a trail of dots. Let them come to meet you with yellow pats and streaks.
  - Swirl your fingers together in the middle until green appears. Lay a clean sheet on top for them to pat, then peel off the print.
  - Use up the paint on their fingers on the last sheet. Wipe each hand, and choose a picture for the fridge.
say:
  - Dot, dot, dot.
  - You made green!
easier: Paint a few slow dots yourself, and let your child just watch until they reach in.
harder: Cover the whole page, then scratch a face into the wet paint with a fingernail.
olderChild: Print a row of fingertip dots on your own page, and give them legs to make a caterpillar.
keywords: [finger paints, messy play, sensory, arts and crafts, tuff tray]
