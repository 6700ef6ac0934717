id: never-say-yes-or-no
title: Never Say Yes or No
emoji: 🤐
summary: Answer a stream of quick questions without using the two easiest words.
description: French families call this Ni Oui Ni Non. It sounds simple until someone asks if you are sure, and grown-ups get caught just as fast.
ageMin: 5
ageMax: 7
durationMin: 10
setupMin: 0
difficulty: hard
setting: either
playersMin: 2
playersMax: 5
mess: low
adult: joins
moments: [car, waiting, cooking]
skills: [Focus and self-control, Talking and listening]
benefits:
  - Catching a word on the tip of the tongue builds a pause before speaking.
  - Dodging it calls for fuller, more inventive answers.
supplies: []
hazards: [W-car, W-kitchen]
steps:
  - Ban the words "yes" and "no." Think up a few escapes together, like "I do," "never" and "certainly."
  - Fire off easy questions. Ask if your child likes pizza, has a tail or is forty years old.
  - Lay a trap by repeating an answer back, as if you had not quite heard.
  - Make a soft gong sound when one slips out, and tell them how many questions they survived.
  - Take the hot seat yourself. Stop after three turns each.
say:
  - You're good at this, aren't you?
  - Gong! That was nine, your best yet.
easier: Ban only the word yes.
harder: Rule out nodding, and using the same escape twice.
olderChild: null
keywords: [yes no game, ni oui ni non, france, car games, road trip]
