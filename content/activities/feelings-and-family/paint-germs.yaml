id: paint-germs
title: Paint Germs
emoji: 🦠
summary: Cover your hands in pretend germs and see what it takes to wash them all off.
description: Real germs are too small to see, so ours are green. One handshake shows how they travel. A quick rinse shows where they like to hide.
ageMin: 3
ageMax: 6
durationMin: 10
setupMin: 2
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 4
mess: medium
adult: joins
moments: []
skills: [Helping and self-care, Experimenting]
benefits:
  - Getting rid of the last specks teaches the moves of a proper hand wash.
  - Comparing a rinse with a scrub shows why the longer way matters.
supplies:
  - materialId: paint
    label: A teaspoon of washable paint, green if you have it
  - materialId: water
    label: Lukewarm running water and your usual hand soap
  - materialId: towel
    label: An old towel
hazards: []
safetyNote: Keep an arm around your child if they need a boost to reach the faucet.
steps:
  - Push up everyone's sleeves by the faucet. Fake a big sneeze, and rub the paint over your own palm.
  - Greet your child with a handshake, then look at their hand in mock horror. Let them rub the germs all over both hands.
  - Allow a three-second rinse. Search together for survivors between fingers, around thumbs and by the nails.
  - Add soap and scrub each of those spots for the length of a short song. Do the germs' tiny voices as they slide away.
  - Rinse, dry, and let them inspect your hands just as strictly.
say:
  - Oh no, not the bubbles!
  - Where are the last ones hiding?
easier: Put one dot on each palm and rub until it is gone.
harder: Have them wash with eyes shut, then look to see what they missed.
olderChild: Get germy too, and teach the little one a named scrubbing move, like the thumb twist.
keywords: [handwashing, washing hands, hygiene, germs, science]
