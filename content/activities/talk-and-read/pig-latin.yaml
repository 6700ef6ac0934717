id: pig-latin
title: Pig Latin
emoji: 🐷
summary: Learn a secret language with one simple rule.
description: Move the first sound to the end and add "ay." It sounds like nonsense to everyone else, which is exactly why children work so hard at it.
ageMin: 6
ageMax: 7
durationMin: 10
setupMin: 0
difficulty: hard
setting: either
playersMin: 2
playersMax: 4
mess: low
adult: leads
moments: [car, waiting]
skills: [Sounds and letters, Memory]
benefits:
  - Pulling a sound off and moving it is advanced word play.
  - Your child holds one piece in mind while saying the other.
supplies: []
hazards: [W-car]
steps:
  - Split a word out loud, "p... ig." Flip the pieces and add "ay" to get "ig-pay."
  - Do "dog" and "cat" together. They become "og-day" and "at-cay."
  - Work out everyone's secret names. Everything before the first vowel moves, so Grace becomes "ace-gray."
  - Add just "way" to any name that starts with a vowel, as in "Emma-way."
  - Give orders with one word in code, like "Touch your ose-nay" or "Wiggle your eet-fay."
  - Have your child code an animal, and prove you understood by making its noise.
  - Agree on a family password, then sign off with "eye-bay."
say:
  - What is left when the first sound goes?
  - Ood-gay ob-jay!
easier: Do all the coding yourself, and let your child crack it.
harder: Chat for a whole minute with every word in code.
olderChild: null
keywords: [secret language, spy talk, word play, phonics, road trip]
