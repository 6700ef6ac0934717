id: shiritori-word-chain
title: Shiritori Word Chain
emoji: ⛓️
summary: Start your word with the sound that ended the last one.
description: Dog, goat, tiger, rabbit. This Japanese favorite has one trap, which is that no word may end with the sound "nnn."
ageMin: 6
ageMax: 7
durationMin: 10
setupMin: 0
difficulty: hard
setting: either
playersMin: 2
playersMax: 6
mess: low
adult: joins
moments: [car, waiting, bedtime]
skills: [Sounds and letters, Focus and self-control]
benefits:
  - Catching the last sound in a word helps with spelling.
  - The trap makes your child check a word before it slips out.
supplies: []
hazards: [W-car]
steps:
  - Say a word and lean on its ending, like "busss."
  - Have your child start a new word with that sound, such as "soup." Go by ear, not by spelling.
  - Keep taking turns, with no repeats.
  - Add the trap once it flows. A word like "lion" or "moon" breaks the chain.
  - Let whoever broke it begin the next. Play three chains and see which ran longest.
say:
  - Soup. What's the very last sound?
  - Oh no, I said train!
easier: Skip the trap, and say the ending sound for your child.
harder: Allow only animals and foods.
olderChild: null
keywords: [last letter game, word chain, phonics, japan, word game, road trip]
