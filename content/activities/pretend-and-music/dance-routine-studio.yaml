id: dance-routine-studio
title: Dance Routine Studio
emoji: 💃
summary: Invent six moves, draw them as cards and arrange them into a dance.
description: Your child is the choreographer, with moves like the Angry Flamingo. Shuffling the cards makes a new dance each time. Once it is perfect, they have to teach it to you.
ageMin: 5
ageMax: 7
durationMin: 30
setupMin: 1
difficulty: medium
setting: indoor
playersMin: 1
playersMax: 4
mess: low
adult: nearby
moments: [energy]
skills: [Rhythm and dance, Memory, Drawing and creating]
benefits:
  - Giving each move four counts teaches how dances fit music.
  - Turning the cards over one by one moves the routine into memory.
supplies:
  - materialId: paper
    label: 3 sheets of paper, torn in half
  - materialId: crayons
    label: A few crayons
    alternatives: [markers]
hazards: [W-space]
steps:
  - Ask your child for six moves, including a high one, a low one, a turn and a funny one.
  - Have them name each move and draw it on its own piece of paper.
  - Let them lay the drawings in a row on a table, and dance each for four counts.
  - Suggest swapping the order until it flows. They can sing along or use any music.
  - Have them turn one drawing face down after each run, until they know it by heart.
  - Watch the finished dance, then take their class and perform it together.
say:
  - Five, six, seven, eight!
  - What do you call that move?
easier: Use three moves and keep the drawings face up.
harder: Pick one move as a chorus that returns between all the others.
olderChild: null
keywords: [choreography, make up a dance, dance cards, independent play]
