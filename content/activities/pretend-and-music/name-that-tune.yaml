id: name-that-tune
title: Name That Tune
emoji: 🎵
summary: Hum a song a few notes at a time until someone knows it.
description: Can your child name a song from just three notes? Each wrong guess buys a few more. When they get it, everybody has to sing.
ageMin: 4
ageMax: 7
durationMin: 10
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 6
mess: low
adult: joins
moments: [car, cooking, lying-down]
skills: [Singing, Memory]
benefits:
  - Humming without words puts all the attention on the melody.
  - Knowing a song from a scrap of it draws on musical memory.
supplies: []
hazards: [W-car, W-kitchen]
steps:
  - Think of a song your child knows well, from bedtime, school or a favorite show.
  - Hum its first three notes and wait. Start over with a few more after each miss.
  - Sing a line together once they name it or sing the words.
  - Swap turns. After a few rounds, meow or cluck the tunes in place of humming.
  - Let whoever guessed last pick one song to belt out to the end.
say:
  - Do you need two more notes?
  - It's on the tip of my tongue!
easier: Hum a whole verse and give two titles to choose from.
harder: Start in the middle of the song, or click only its rhythm with your tongue.
olderChild: null
keywords: [guess the song, humming game, music quiz, road trip, sing along]
