id: flashlight-letters
title: Flashlight Letters
emoji: 🔦
summary: Write giant letters of light on the ceiling for each other to read.
description: The letter is gone as soon as it is written, so you have to watch closely. It is handwriting practice that feels like staying up late.
ageMin: 5
ageMax: 7
durationMin: 10
setupMin: 1
difficulty: medium
setting: indoor
playersMin: 2
playersMax: 4
mess: low
adult: joins
moments: [bedtime, lying-down]
skills: [Sounds and letters, Memory]
benefits:
  - Big, slow strokes show where each letter starts and turns.
  - Your child keeps the path in mind after the light moves on.
supplies:
  - materialId: flashlight
    label: A flashlight
hazards: []
safetyNote: Point the beam at the ceiling, away from eyes.
steps:
  - Dim the room and lie side by side, with your heads at the same end.
  - Trace a huge, slow O overhead, and ask your child what you wrote.
  - Try L, S and Z. For letters with separate strokes, cover the beam in between.
  - Pass the light over and guess theirs. Name something to dream about that starts with each one.
  - Write three sleepy Zs, each smaller than the last, and let your child switch off.
say:
  - Watch where it starts.
  - Can you write that one again, slower?
easier: Name two letters first, and ask which one you drew.
harder: Spell a short word, with a blink between letters.
olderChild: null
keywords: [torch, sky writing, alphabet, spelling, wind down]
