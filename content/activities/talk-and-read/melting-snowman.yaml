id: melting-snowman
title: Melting Snowman
emoji: ⛄
summary: Guess the letters of a secret word before the snowman melts.
description: This is a kinder version of hangman. Each miss melts one piece of the snowman, and each hit makes the word easier to see.
ageMin: 6
ageMax: 7
durationMin: 10
setupMin: 1
difficulty: medium
setting: either
playersMin: 2
playersMax: 4
mess: low
adult: joins
moments: [waiting]
skills: [Sounds and letters, Problem solving]
benefits:
  - Trying sounds in a gap shows which letters go together.
  - Your child uses hits and misses to choose a smarter next guess.
supplies:
  - materialId: paper
    label: A sheet of paper
  - materialId: pencil
    label: A pencil
    alternatives: [crayons]
hazards: []
steps:
  - Draw a snowman with nine parts. Give him three snowballs, two arms, two eyes, a nose and a hat.
  - Think of a word your child can read, like "fish." Draw a dash per letter and hint, "It's an animal."
  - Let them call a letter. If it belongs, write it on every dash where it goes.
  - Note each miss at the side, and scribble out one part of the snowman.
  - Stop when the word is found or he has melted. Either way, sound it out together.
  - Have your child set the last word. They can copy one from a sign or label.
say:
  - Try a vowel. Most words need one.
  - Drip, drip. There goes his hat!
easier: Use three-letter words and fill in the first letter.
harder: Pick a six-letter word and give no hint.
olderChild: null
keywords:
  [hangman, spelling game, guess the word, pen and paper, restaurant, winter]
