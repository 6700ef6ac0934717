id: flamingo-challenge
title: Flamingo Challenge
emoji: 🦵
summary: Stand on one leg and trade tiny dares until somebody wobbles.
description: Standing in line is more fun on one foot. Each dare is small and silent, but it is surprisingly hard to scratch your ear like this.
ageMin: 4
ageMax: 7
durationMin: 5
setupMin: 0
difficulty: medium
setting: either
playersMin: 2
playersMax: 5
mess: low
adult: joins
moments: [waiting]
skills: [Balance, Focus and self-control]
benefits:
  - Time on one leg steadies the ankles for kicking and getting dressed.
  - Staring at one spot shows how a quiet mind helps the body.
supplies: []
hazards: []
safetyNote: Stand beside a wall on a dry floor, out of the way of people passing.
steps:
  - Face each other and tuck up one foot. Tell your child to stare at something that is not moving.
  - Give a small dare to do together, such as touching your nose or folding your wings.
  - Let them pick the next one. Good ones are a slow nod, a huge yawn and a look at the ceiling.
  - Change legs whenever a foot comes down, and start a new round of dares.
  - Finish with the sleeping flamingo, eyes shut for as long as you last.
say:
  - Big wobble, and you're still up!
  - What's my dare?
easier: Rest one fingertip on the wall.
harder: Draw a letter in the air with the raised foot, for the other player to guess.
olderChild: null
keywords: [queue, waiting in line, one leg, quiet games, birds]
