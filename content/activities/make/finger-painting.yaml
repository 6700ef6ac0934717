id: finger-painting
title: Finger Painting
emoji: 🎨
summary: Poke, pat and smear two blobs of paint until they meet.
description: Cold, slippery paint is a thrill, and every move leaves a bright mark. Two colors are plenty, because they swirl into a third.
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
  - Smearing lets your child meet a new texture at their own pace.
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
steps:
  - Push up sleeves and sit on a floor you can wipe. Lay paper in the tray and add two blobs of paint.
  - Poke one blob and drag your finger across the page. Slide the tray to your child and wait.
  - Copy their pats and smears, then add dots or a swirl. Swap in a fresh page before the first gets soggy.
  - Wipe each finger with the washcloth, then hold up the painting to admire.
say:
  - Dot, dot, dot.
  - Ooh, slippery!
easier: Paint a few slow dots yourself, and let your child just watch until they reach in.
harder: Cover the whole page, then scratch a face into the wet paint with a fingernail.
olderChild: Print a row of fingertip dots on your own page, and give them legs to make a caterpillar.
keywords: [finger paints, messy play, sensory, arts and crafts, tuff tray]
