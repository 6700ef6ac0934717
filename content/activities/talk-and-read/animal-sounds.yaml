id: animal-sounds
title: Animal Sounds
emoji: 🐮
summary: Moo, baa and quack, then leave a gap for your child to fill.
description: Animal noises are easier to say than most words, and far funnier. Once your child knows what is coming, your pause is hard to resist.
ageMin: 1
ageMax: 3
durationMin: 5
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 5
mess: low
adult: leads
moments: [car, cooking]
skills: [Sounds and letters, Talking and listening]
benefits:
  - Moo and baa rehearse the lip sounds found in many first words.
  - The gap you leave shows your child when it is their turn.
supplies: []
hazards: [W-car, W-kitchen]
safetyNote: In the kitchen, buckle your child into a high chair first, so your voice does not draw them underfoot.
steps:
  - Call out, "Hello, cow! The cow says moooo." Do it twice, with the same tune.
  - Say "The cow says..." and count to five in your head. Cheer any sound your child makes, then moo back.
  - Greet a sheep and a duck the same way. Keep returning to whichever gets the biggest reaction.
  - Send the animals home one by one, each calling more faintly as it goes.
say:
  - The sheep says...
  - Yes! Baa, baa!
easier: Keep to one animal, and fill the gap yourself after a smile.
harder: Make the noise first and let your child say who is there.
olderChild: Answer each grown-up animal with the squeaky voice of its baby.
keywords: [animal noises, farm animals, first words, what does the cow say]
