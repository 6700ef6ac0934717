id: flying-kisses
title: Flying Kisses
emoji: 😘
summary: Send a kiss buzzing through the air to land on a nose or a knee.
description: This is a cuddle for the times you cannot reach. Each kiss takes off, flies around and lands with a smack. All it takes is your voice.
ageMin: 1
ageMax: 3
durationMin: 5
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 4
mess: low
adult: leads
moments: [car, cooking]
skills: [Playing together, Feelings and calming]
benefits:
  - Sending and receiving kisses is an early kind of turn taking.
  - Feeling close to you makes it easier to wait to be held.
supplies: []
hazards: [W-car, W-kitchen]
safetyNote: In the kitchen, buckle your child into a high chair first, so your voice does not draw them underfoot.
steps:
  - Call your child's name and make a loud kissing noise. Buzz like a small bee as the kiss flies over.
  - Stop buzzing, pause, and land it with a pop. Tell them it is on their nose, tummy or toes.
  - Treat any smack, wave or squeal as a kiss coming back. Gasp that it went right in your ear.
  - Send a tiny squeaky one, then a huge slow one. The last kiss lands in their hand to keep.
say:
  - Kiss coming!
  - Pop! On your knee.
  - One for me?
easier: Land every kiss on the same spot, after the same short buzz.
harder: Let your child order the kind of kiss, such as a frog one or a sleepy one.
olderChild: Snatch a kiss from the air, give it a new noise, and send it on to the little one.
keywords: [blowing kisses, car ride, high chair, clingy, love]
