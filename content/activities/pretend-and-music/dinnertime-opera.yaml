id: dinnertime-opera
title: Dinnertime Opera
emoji: 🎤
summary: Sing everything you say until dinner is ready.
description: Talking is banned, so even asking for a fork becomes grand opera. Small troubles turn into great tragedies. No tune is needed, only feeling.
ageMin: 4
ageMax: 7
durationMin: 10
setupMin: 0
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 6
mess: low
adult: joins
moments: [cooking]
skills: [Singing, Imagination]
benefits:
  - Making up tunes on the spot frees a child to use their whole voice.
  - Turning a lost lid into a drama is storytelling by ear.
supplies: []
hazards: [W-kitchen]
safetyNote: Agree that your speaking voice means something real, such as stop or stay back.
steps:
  - Settle your child in a seat and sing, "From now on, we only siiing!"
  - Sing a plain question, like what they did today. Pretend you can't hear any answer that is spoken.
  - Echo their last few words as the chorus, with great feeling.
  - Bring in a tragedy, such as a potato who misses his brother. Have your child sing the potato's part.
  - Make anyone who slips into talking sing a long, sad apology.
  - Close with a duet on the words "dinner is ready."
say:
  - Where, oh wheeere is the lid?
  - Alas! We are out of ketchup!
easier: Sing short lines for your child to sing straight back.
harder: Call out new styles to switch to, like rock, rap or spooky.
olderChild: null
keywords: [singing conversation, musical, silly songs, make up a song]
exceptions:
  - word: potato
    reason: The potato is a character in the song.
