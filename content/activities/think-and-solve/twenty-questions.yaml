id: twenty-questions
title: Twenty Questions
emoji: 🤔
summary: Track down a secret animal with questions answered only by yes or no.
description: Out of every creature in the world, your child can find the one in your head. It feels like mind reading once they learn to ask big questions first.
ageMin: 5
ageMax: 7
durationMin: 10
setupMin: 0
difficulty: medium
setting: either
playersMin: 2
playersMax: 6
mess: low
adult: joins
moments: [car, waiting, cooking, lying-down]
skills: [Problem solving, Memory]
benefits:
  - A good question rules out many answers at once.
  - Each guess has to fit all the clues gathered so far.
supplies: []
hazards: [W-car, W-kitchen]
steps:
  - Have your child think of an animal first, so they can hear how you ask.
  - Begin wide, with whether it has fur or lives in the sea. Say what each answer rules out.
  - Choose your own animal next, and count their questions aloud.
  - Sum up what they know after every five. If they only name animals, suggest asking about legs or size.
  - Give away its noise if they reach twenty, so each round ends in a right answer.
say:
  - No fur, so it can't be a rabbit.
  - That question got rid of lots!
easier: Agree to use farm animals only.
harder: Allow anything at all, including foods, people and machines.
olderChild: null
keywords: [20 questions, guess the animal, guessing games, car games, road trip]
