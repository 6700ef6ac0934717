id: rhyme-tennis
title: Rhyme Tennis
emoji: 🎾
summary: Bat rhyming words back and forth for as long as you can.
description: Cat, hat, splat, zat! Made-up words are allowed in this rhyming game, as long as you can say what they mean.
ageMin: 5
ageMax: 7
durationMin: 5
setupMin: 0
difficulty: medium
setting: either
playersMin: 2
playersMax: 4
mess: low
adult: joins
moments: [car, waiting, cooking]
skills: [Sounds and letters, Talking and listening]
benefits:
  - Swapping the front of a word shows that words come in parts.
  - Explaining a nonsense word is practice at giving meanings.
supplies: []
hazards: [W-car, W-kitchen]
steps:
  - Click your tongue like a racket and serve an easy word, such as "cat."
  - Have your child click and hit back a rhyme. Keep the rally going and count the hits.
  - Call "What's that?" when you hear an invented word. Any good explanation keeps it in play.
  - Serve a new word when you both run dry. "Bee," "log," "cake" and "night" all go a long way.
  - Try to beat your longest rally, then squeeze its words into one ridiculous sentence.
say:
  - Log, frog. Great return!
  - And what exactly is a zog?
easier: Start the rhyme for them with a long first sound, like "mmm" for mat.
harder: Serve whole lines, such as "I saw a goat," for a rhyming line back.
olderChild: null
keywords: [rhyming games, rhyme time, word game, phonics, road trip]
