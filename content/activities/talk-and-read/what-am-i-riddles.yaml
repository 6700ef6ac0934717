id: what-am-i-riddles
title: What Am I? Riddles
emoji: ❓
summary: Give three clues, from tricky to easy, and see when it clicks.
description: Each clue narrows things down until the answer pops into your child's head. Then they make up riddles to stump you.
ageMin: 4
ageMax: 7
durationMin: 10
setupMin: 0
difficulty: medium
setting: either
playersMin: 2
playersMax: 6
mess: low
adult: leads
moments: [car, waiting, bedtime, lying-down]
skills: [Talking and listening, Problem solving]
benefits:
  - Making a riddle means picking out what is special about a thing.
  - Your child checks each guess against all the clues so far.
supplies: []
hazards: [W-car]
steps:
  - Tell your child to guess what you are. They get one guess after each clue.
  - Start as a snail. "I have no legs. I am slow. I carry my house."
  - Try an umbrella. "I fold up. I go over your head. I love the rain."
  - Try a toothbrush. "I am bristly. I work twice a day. I go in your mouth."
  - Invite your child to be something. Prompt them with how it looks, where it lives and what it does.
  - Close with a yawn. "You can catch me. I open your mouth. I come when you're sleepy."
say:
  - A worm fits too! Here's another clue.
  - Which clue gave it away?
easier: Keep to animals, and make the last clue their noise.
harder: Ask old puzzlers, like what has hands but cannot clap (a clock).
olderChild: null
keywords: [riddles, who am i, brain teasers, guessing game, road trip]
