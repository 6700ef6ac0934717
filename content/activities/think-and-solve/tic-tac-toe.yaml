id: tic-tac-toe
title: Tic-Tac-Toe
emoji: ⭕
summary: Take turns marking a grid, and be first to get three in a row.
description: Also called noughts and crosses, it fits on the back of a receipt. A game takes under a minute, so a loss is quickly followed by another chance.
ageMin: 5
ageMax: 7
durationMin: 10
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 2
mess: low
adult: joins
moments: [waiting]
skills: [Problem solving, Playing together]
benefits:
  - Blocking a row means noticing what the other player wants.
  - Many tiny wins and losses make both easier to handle.
supplies:
  - materialId: paper
    label: Any scrap of paper
  - materialId: pencil
    label: A pencil
    alternatives: [crayons]
hazards: []
safetyNote: Slide the pencil across between turns, to keep its point away from faces.
steps:
  - Draw two lines down and two across, making nine spaces.
  - Let your child put an X in any space. Answer with an O.
  - Keep alternating until someone has three in a line, across, down or corner to corner. They strike it through.
  - Say why out loud when you cut off their row. A tie is called a cat's game, so the cat gets that point.
  - Change who starts each game. See whether your child, you or the cat gets to five first.
say:
  - You have two there, so I'd better block.
  - Where do you think I want to go?
easier: Hum a warning tune whenever you have two in a line.
harder: Flip the goal, so that whoever makes three in a row loses.
olderChild: null
keywords:
  [noughts and crosses, xs and os, restaurant, pen and paper, three in a row]
