id: washcloth-dumplings
title: Washcloth Dumplings
emoji: 🥟
summary: Squeeze a wet cloth into a ball, plop it in, and watch it open.
description: A wet washcloth holds a shape well enough for first modeling. Your child squashes it small, drops it in the bath and sees it slowly spread out again.
ageMin: 1
ageMax: 3
durationMin: 5
setupMin: 2
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 3
mess: low
adult: joins
moments: [bath]
skills: [Hand control, Using the senses]
benefits:
  - Squeezing out the drips builds a stronger grip.
  - Your child feels a heavy, soggy cloth turn small and light.
supplies:
  - materialId: bath
    label: A shallow, warm bath
  - materialId: washcloth
    label: 2 thin washcloths
  - materialId: plastic-bowls
    label: A plastic bowl
hazards: []
steps:
  - Sit your child in the bath and float the bowl nearby. Soak a washcloth and squeeze it into a tight, round dumpling.
  - Give them the other cloth to squash. Cup your hands around theirs and press until the drips run.
  - Serve both dumplings in the bowl. Let your child tip them out and swish until they come undone.
  - Make a few more batches. Use the last warm dumpling to wash their tummy.
say:
  - Squeeze!
  - Plop! It opened.
easier: Shape the dumplings yourself, and let your child pull them open.
harder: Spread a cloth on your palm for your child to fold and roll up like a spring roll.
olderChild: Sit and twist a cloth until it curls into a bun, then hand it to the little one to undo.
keywords: [bathtub, flannel, squeezing, water play, fine motor]
