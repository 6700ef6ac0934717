id: dice-bingo
title: Dice Bingo
emoji: 🎲
summary: Choose your own bingo numbers, then roll two dice to cross them off.
description: Everyone writes their own card, so the luck is partly in your hands. After a game or two, your child starts to notice that some totals come up far more than others.
ageMin: 6
ageMax: 7
durationMin: 20
setupMin: 2
difficulty: medium
setting: indoor
playersMin: 2
playersMax: 6
mess: low
adult: joins
moments: []
skills: [Counting, Sorting and patterns]
benefits:
  - Matching dots to a written number links amounts with numerals.
  - Noticing which totals keep coming up is finding a pattern in chance.
supplies:
  - materialId: dice
    label: 2 dice
  - materialId: paper
    label: A sheet of paper each
  - materialId: pencil
    label: A pencil each
    alternatives: [crayons]
hazards: []
steps:
  - Draw a grid of three rows of three for each player.
  - Help your child write any numbers from 2 to 12 in their squares. Repeats are allowed.
  - Take turns rolling both dice, and count the dots together.
  - Cross off that total if you have it. Everyone may mark one square on every roll.
  - Shout "bingo" for three in a line, across, down or corner to corner.
  - Look at which numbers never came up, then make smarter cards for a final game.
say:
  - Seven again! It's always turning up.
  - What do you need for a line?
easier: Roll just one of the dice and use the numbers one to six.
harder: Let the roller choose whether to add the dice or subtract one from the other.
olderChild: null
keywords: [bingo, dice games, lotto, number recognition, adding]
