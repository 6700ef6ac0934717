id: beatbox-boots-and-cats
title: Beatbox Boots and Cats
emoji: 🎧
summary: Turn three ordinary words into a drum kit made of mouth sounds.
description: Say "boots and cats" over and over, then take your voice away. What is left sounds just like drums. Your child holds the beat while you attempt to rap.
ageMin: 5
ageMax: 7
durationMin: 10
setupMin: 0
difficulty: hard
setting: either
playersMin: 2
playersMax: 4
mess: low
adult: joins
moments: [car, cooking]
skills: [Rhythm and dance, Sounds and letters]
benefits:
  - Holding a beat under someone else's words builds solid timing.
  - Popping out b, t and k draws attention to single speech sounds.
supplies: []
hazards: [W-car, W-kitchen]
safetyNote: Rest for a few normal breaths between rounds, so nobody gets dizzy.
steps:
  - Chant "boots and cats and" with your child, around and around at a walking pace.
  - Whisper it, punching the first sound of each big word. Shrink it down to "b, ts, k, ts."
  - Have them keep that going while you rap about what you can see. It doesn't need to rhyme.
  - Swap parts. Throw in "wicky-wicky" for a record scratch.
  - Perform one track with both your names in it, and end on a cymbal, "pshhh."
say:
  - Drop the beat!
  - Can you keep it steady while I rap?
easier: Say the full words, with you on boots and your child on cats.
harder: Make every fourth round "baboons and pink cats" without losing the pace.
olderChild: null
keywords: [beatboxing, rap, hip hop, mouth drums, road trip]
