id: babble-chat
title: Babble Chat
emoji: 💬
summary: Answer your child's babble as if it were the most amazing news.
description: Your child says "ba-da" and you can hardly believe it. They lead the whole conversation, and find out that their voice makes you do things.
ageMin: 1
ageMax: 2
durationMin: 5
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 2
mess: low
adult: joins
moments: [car, waiting, cooking, lying-down]
skills: [Talking and listening, Sounds and letters]
benefits:
  - Back-and-forth babble has the same rhythm as real conversation.
  - Hearing their own sounds echoed encourages your child to try more.
supplies: []
hazards: [W-car, W-kitchen]
safetyNote: In the kitchen, buckle your child into a high chair first, so your voice does not draw them underfoot.
steps:
  - Say, "Tell me everything." Then stay quiet until your child makes any sound at all.
  - Repeat that sound exactly, as an astonished question. Add "Really?" and wait again.
  - Keep trading turns. When something sounds like a word, give it back with one more, so "ca" becomes "big car."
  - Thank them for the news when they lose interest, and say bye-bye.
say:
  - Ba-da? No way!
  - Tell me more.
easier: Start things off with a sound you often hear them make.
harder: Ask about someone they love, and stretch their answer into a short sentence.
olderChild: Be the translator, and announce what the little one just said. Was it about flying hippos?
keywords: [baby talk, babbling, first words, conversation, serve and return]
