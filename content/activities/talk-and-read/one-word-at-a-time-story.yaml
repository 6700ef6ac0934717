id: one-word-at-a-time-story
title: One-Word-at-a-Time Story
emoji: 🗨️
summary: Build a story together when each of you may add only one word.
description: You were heading for a princess, but your child says "potato." No one can steer for long, so the tale surprises everybody.
ageMin: 6
ageMax: 7
durationMin: 10
setupMin: 0
difficulty: hard
setting: either
playersMin: 2
playersMax: 6
mess: low
adult: joins
moments: [car, waiting, lying-down]
skills: [Stories, Focus and self-control]
benefits:
  - Finding a word that fits gives a feel for how sentences work.
  - Stopping after one word means letting go of your own plan.
supplies: []
hazards: [W-car]
steps:
  - Agree on a title, such as "The Worst Birthday Ever."
  - Start with the word "One." Your child adds a word, maybe "day," and you add the next.
  - Keep going, and accept every word. Anyone may say "ding" to end a sentence.
  - Repeat the sentence so far if someone gets stuck. Slip in "suddenly" or "but" to stir things up.
  - Start a sentence with "Finally" after a few minutes. Then retell the whole thing in a serious news anchor voice.
say:
  - I did not see that coming.
  - The enormous, hairy... what?
easier: Take the small joining words yourself, so your child gets the exciting ones.
harder: Keep a steady beat, with no time to plan.
olderChild: null
keywords: [one word story, improv, storytelling, word game, road trip]
