id: opposite-parrot
title: Opposite Parrot
emoji: 🦜
summary: Meet a parrot who always squawks the opposite of what it hears.
description: Say "big," and this contrary bird says "little." Your child gets to disagree with everything you say, and be right every time.
ageMin: 4
ageMax: 6
durationMin: 5
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 4
mess: low
adult: leads
moments: [car, cooking]
skills: [Talking and listening, Focus and self-control]
benefits:
  - Learning words in pairs makes both meanings clearer.
  - The parrot has to hold back the urge to copy.
supplies: []
hazards: [W-car, W-kitchen]
steps:
  - Be the parrot first. Ask your child to teach you the word "yes," and squawk back "No!"
  - Have them try "up," "hot" and "hello." Get each one proudly backward.
  - Swap, so your child is the bird. Offer big, fast, happy and wet, acting more flustered each time.
  - Outsmart the parrot at last. Say "Goodbye," and praise it for finally learning to say hello.
say:
  - No, no, Polly. Say up!
  - What am I going to do with this bird?
easier: Use the same three pairs, with a high or low voice as a hint.
harder: Give whole sentences to flip, like "The tiny dog is asleep."
olderChild: Be the parrot trainer, and think of words that the little one can turn around.
keywords: [opposites, opposite day, antonyms, vocabulary, word game, parrots]
