id: i-spy
title: I Spy
emoji: 👀
summary: Give one clue about something in sight, and let the guessing start.
description: In a waiting room or in the car, everything is a suspect as soon as you spy something. Start with what things do, and move on to colors and first sounds.
ageMin: 3
ageMax: 7
durationMin: 10
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 6
mess: low
adult: joins
moments: [car, waiting, cooking, lying-down]
skills: [Talking and listening, Sounds and letters]
benefits:
  - Giving a clue means describing a thing without naming it.
  - Sound clues tune the ear to how words begin.
supplies: []
hazards: [W-car, W-kitchen]
steps:
  - Secretly pick something your child can see from their seat. On the move, choose a thing that is traveling with you.
  - Say, "I spy with my little eye, something that opens." For older children, use a color or a first sound.
  - Let them guess. After two misses, add another clue, like "It has a handle."
  - Give the next turn to whoever gets it. If a young spy blurts out the answer, be amazed anyway.
  - End by spying someone you love, and see how long that one takes.
say:
  - Good guess, but mine is bigger.
  - Can I have another clue?
easier: Spy big, close things, and add a noise as a hint.
harder: Give only the last sound of the word.
olderChild: null
keywords: [eye spy, veo veo, guessing game, road trip, restaurant, phonics]
