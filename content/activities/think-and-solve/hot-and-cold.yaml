id: hot-and-cold
title: Hot and Cold
emoji: 🌡️
summary: Steer your child to a secret object using only warmer and colder.
description: You choose something in plain view, so there is nothing to hide and no need to get up. Your shivers and sizzles are the only clues.
ageMin: 4
ageMax: 7
durationMin: 10
setupMin: 0
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 4
mess: low
adult: leads
moments: [lying-down]
skills: [Problem solving, Talking and listening]
benefits:
  - Turning around at colder teaches that a wrong move is useful news.
  - Chilly, cool, warm and scorching become a ladder of words.
supplies: []
hazards: [W-space]
safetyNote: Pick something low down, and far from outlets or anything that is really hot.
steps:
  - Stretch out and secretly choose a thing your child can touch, such as one table leg.
  - Explain that warmer means closer and colder means farther off. Send them wandering.
  - React to every step or two. Chatter your teeth when they head away, and fan yourself as they close in.
  - Sizzle when a hand lands on it, then choose another.
  - Let them pick the last one. Search with a pointing finger from where you lie, while they give the clues.
say:
  - Brrr, you're at the North Pole.
  - Warmer, warmer, toasty!
easier: Choose something big, and add hints like "keep going" or "turn around."
harder: Give a clue only when they ask, with eight to spend.
olderChild: null
keywords: [warmer colder, hunt the thimble, tired parent, sick day, searching]
