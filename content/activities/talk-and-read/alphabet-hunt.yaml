id: alphabet-hunt
title: Alphabet Hunt
emoji: 🔤
summary: Spot the letters from A to Z on signs, menus and labels.
description: Letters are hiding everywhere once you need the next one. You hunt as a team without leaving your seats, and finding a Q feels like striking gold.
ageMin: 5
ageMax: 7
durationMin: 15
setupMin: 0
difficulty: medium
setting: either
playersMin: 2
playersMax: 5
mess: low
adult: joins
moments: [car, waiting]
skills: [Sounds and letters, Focus and self-control]
benefits:
  - Your child learns to know a letter in many sizes and styles.
  - Scanning for one shape means ignoring all the others.
supplies: []
hazards: [W-car]
steps:
  - Pick a time when there is print in view, like store signs, posters or license plates.
  - Ask your child to find an A, big or small, and tell you where it is.
  - Have them go on to B, then C. Chant the alphabet together whenever they lose their place.
  - Grant three free passes to spend on letters that will not turn up.
  - Cheer at Z, or remember the letter you reached for next time.
say:
  - G is next. It starts the word go.
  - Keep looking, or use a pass?
easier: Hunt only for the letters in your child's name.
harder: Count a letter only when it starts a word.
olderChild: null
keywords: [letter hunt, alphabet game, abc, phonics, road trip, restaurant]
