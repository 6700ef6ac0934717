id: bingo-was-his-name-o
title: Bingo Was His Name-O
emoji: 🐶
summary: Spell the dog's name in song, swapping one more letter for a bark each time.
description: With every verse, another letter turns into a woof. Remembering when to bark and when to sing gets harder and funnier. By the end, it is all dog.
ageMin: 4
ageMax: 6
durationMin: 5
setupMin: 0
difficulty: medium
setting: either
playersMin: 2
playersMax: 8
mess: low
adult: leads
moments: [car]
skills: [Singing, Rhythm and dance, Focus and self-control]
benefits:
  - Skipping letters teaches a child to keep a song going in their head.
  - Fitting each bark into its gap keeps the rhythm exact.
supplies: []
hazards: [W-car]
steps:
  - Sing or chant, "There was a farmer had a dog, and Bingo was his name-o."
  - Spell "B, I, N-G-O" three times with your child, going slow, slow, quick-quick-slow. End with "and Bingo was his name-o."
  - Start again, but bark in place of the B.
  - Swap one more letter for a bark in each verse, until all five are gone.
  - Whisper one last verse with the letters back in, because Bingo has fallen asleep.
say:
  - Two woofs this time.
  - Oops, I sang the N!
easier: Sing the letters yourself and leave only the barking to your child.
harder: Leave silent gaps in place of barks, and try to come back in together.
olderChild: Pick a new pet with a five-letter name, then lead the spelling and choose its noise.
keywords: [bingo song, nursery rhyme, dogs, sing along, road trip]
