id: passing-notes
title: Passing Notes
emoji: 📝
summary: Hold a whole conversation on paper without making a sound.
description: A folded note slid across the table is impossible not to read. Your child writes back because they have something to say.
ageMin: 6
ageMax: 7
durationMin: 10
setupMin: 0
difficulty: medium
setting: either
playersMin: 2
playersMax: 3
mess: low
adult: joins
moments: [waiting, bedtime]
skills: [Sounds and letters, Playing together]
benefits:
  - Short notes give a real reason to read and spell.
  - Some things are easier to share when they are written down.
supplies:
  - materialId: paper
    label: Any scrap of paper
  - materialId: pencil
    label: A pencil
    alternatives: [crayons]
hazards: []
steps:
  - Zip your lips. Print "Cat or dog?" in big, clear letters.
  - Fold it and slide it over like a spy. Let your child circle one and sneak it back.
  - Draw the pet they chose and add "Big or not?" Next, send "Name?" with a line to write on.
  - Keep trading. Pictures can fill in for hard words, and nobody fixes spelling.
  - Send "Ask me!" so they get a turn at questions.
  - Write one last note for them to keep, and unzip your lips.
say:
  - From now on, only the paper can talk.
  - Tap a word if you want it whispered.
easier: Give two short answers to circle every time.
harder: Ask things that take a sentence, like "What made you laugh today?"
olderChild: null
keywords:
  [silent conversation, secret notes, writing game, quiet game, restaurant]
