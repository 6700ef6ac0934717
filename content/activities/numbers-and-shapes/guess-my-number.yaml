id: guess-my-number
title: Guess My Number
emoji: 🤔
summary: Close in on a secret number with clues of too high and too low.
description: Every guess squeezes the secret number into a smaller space. Squeak when a guess is too high and rumble when it is too low. Soon there is nowhere left for it to go.
ageMin: 5
ageMax: 7
durationMin: 10
setupMin: 0
difficulty: medium
setting: either
playersMin: 2
playersMax: 5
mess: low
adult: joins
moments: [car, waiting, cooking, lying-down]
skills: [Counting, Problem solving]
benefits:
  - Thinking about what lies between two numbers builds a number line in the mind.
  - Using each clue to rule things out beats guessing at random.
supplies: []
hazards: [W-car, W-kitchen]
steps:
  - Think of a number from one to ten and invite a guess.
  - Answer "too high" in a squeak or "too low" in a deep rumble.
  - Sum up the clues when needed, such as "more than three, less than seven."
  - Tell your child how many tries it took, then let them pick a number for you.
  - Play three rounds each and see who had the quickest find.
say:
  - Too low, but not by much.
  - Which numbers could it still be?
easier: Choose from one to five.
harder: Go up to 100 and try to get there in seven guesses.
olderChild: null
keywords: [mystery number, number guessing, mental math, travel game]
