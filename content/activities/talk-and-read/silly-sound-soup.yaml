id: silly-sound-soup
title: Silly Sound Soup
emoji: 🍲
summary: Stir up a bath soup where everything starts with the same sound.
description: Tonight's soup takes only "sss" things, like sandals and seagulls. Each one goes in with a splash, and the recipe gets more revolting as it grows.
ageMin: 4
ageMax: 6
durationMin: 10
setupMin: 2
difficulty: medium
setting: indoor
playersMin: 2
playersMax: 3
mess: low
adult: joins
moments: [bath]
skills: [Sounds and letters, Imagination]
benefits:
  - Lining up words that start alike makes that first sound stand out.
  - A cup of plain water can become anything your child names.
supplies:
  - materialId: bath
    label: A shallow, warm bath
  - materialId: plastic-bowls
    label: A big plastic bowl
  - materialId: plastic-cups
    label: A plastic cup
hazards: []
safetyNote: Keep all tasting pretend.
steps:
  - Hold the bowl in front of your seated child. Pour in a little water, saying, "In goes a sssnake."
  - Ask whether it needs a "ssspider" or a "mmmoose," stretching the sounds. They pour in the one that matches.
  - Let them think of more. If one starts differently, make the bowl hiccup and slop it back out.
  - Stir by hand while you chant everything in the soup.
  - Pretend to sip, make a face, and let your child dump it. Cook "mmm" soup for the last course.
say:
  - Sssandwich! That belongs in here.
  - What else starts like sssnake?
easier: Name every ingredient yourself, and have your child hiss along as they pour.
harder: Keep the sound secret, and let your child work it out from three ingredients.
olderChild: Add double-sound ingredients, like a soggy sandal, for the little one to pour in.
keywords: [phonics, first sounds, alliteration, bathtub, letter sounds]
