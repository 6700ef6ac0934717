id: guess-the-feeling
title: Guess the Feeling
emoji: 😠
summary: Say one silly word in a grumpy, scared or joyful way, and guess the mood.
description: The only word allowed is pickle. A heartbroken pickle sounds nothing like an excited one. Your child reads your voice and face, then gets a turn to ham it up.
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
moments: [car, cooking, lying-down]
skills: [Feelings and calming, Talking and listening]
benefits:
  - Naming moods in a game makes them easier to name for real.
  - Your child hears how tone changes the meaning of a word.
supplies: []
hazards: [W-car, W-kitchen]
steps:
  - Say the word pickle as if you might cry. Ask your child how you sound.
  - Try it angry, frightened and thrilled. Offer two choices if they get stuck.
  - Invent a reason together after each guess. Perhaps the pickle is sad because its jar went on vacation.
  - Let them choose a new word and a secret feeling for you to work out.
  - End by each saying the word the way you really feel right now.
say:
  - How does this pickle feel?
  - Your voice went all small and shaky.
easier: Stick to happy and sad, and make them enormous.
harder: Act trickier feelings, like jealous, proud, or pretending not to be scared.
olderChild: null
keywords: [emotion charades, feelings game, emotions, guessing game, road trip]
