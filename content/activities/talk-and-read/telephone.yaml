id: telephone
title: Telephone
emoji: 👂
summary: Pass a whisper from ear to ear and hear how it comes out.
description: In this game of whispers, a purple turtle can come back as a burping turkey. It needs three people, and the mistakes are the best part.
ageMin: 4
ageMax: 7
durationMin: 10
setupMin: 0
difficulty: easy
setting: either
playersMin: 3
playersMax: 8
mess: low
adult: joins
moments: [waiting]
skills: [Talking and listening, Memory]
benefits:
  - With just one chance to hear, your child listens very closely.
  - They carry a whole phrase in mind from one ear to the next.
supplies: []
hazards: []
safetyNote: Agree on soft whispers only, since a shout can hurt an ear.
steps:
  - Sit in a row or a ring, close enough to lean over.
  - Whisper something odd to your neighbor, just once. Try "Six sleepy sheep stole my slippers."
  - Have each player pass on whatever they think they heard.
  - Ask the last person to say it aloud, then reveal how it began.
  - Take turns starting. With only three players, make the message longer and whisper it fast.
  - Finish by passing along something kind.
say:
  - Just say what you heard, even if it's nonsense.
  - How did a pickle get in there?
easier: Send only two words, such as "wobbly walrus."
harder: Send two messages at once, in opposite directions.
olderChild: null
keywords:
  [
    whispers,
    broken telephone,
    whisper down the lane,
    pass the message,
    party game,
  ]
