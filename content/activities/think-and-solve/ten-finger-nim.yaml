id: ten-finger-nim
title: Ten-Finger Nim
emoji: 👐
summary: Fold down one finger or two, and whoever folds the last one wins.
description: This tiny duel has a secret that lets the first player win every time. Once your child works it out, they will want to challenge everyone they know.
ageMin: 6
ageMax: 7
durationMin: 10
setupMin: 0
difficulty: hard
setting: either
playersMin: 2
playersMax: 2
mess: low
adult: joins
moments: [waiting, lying-down]
skills: [Problem solving, Counting]
benefits:
  - Reasoning backward from the finish is a powerful way to crack a puzzle.
  - Every move is a small subtraction.
supplies: []
hazards: []
safetyNote: Have your child tap the fingers they choose, and do the folding yourself, so none get bent the wrong way.
steps:
  - Hold up all ten of your fingers.
  - Let your child choose one or two to go down. Then you put down one or two.
  - Alternate until someone takes the very last finger and wins. Play a few rounds without thinking hard.
  - Pause when three are left. Try both moves together, and notice that whoever goes next always loses.
  - Let them hunt for the other lucky numbers to leave. Keep it to yourself that they are six and nine.
  - Finish with a title match in which they go first.
say:
  - Three left and it's my turn. Uh-oh.
  - I think you know something I don't.
easier: Play on one hand.
harder: Allow up to three fingers a turn, which changes the secret.
olderChild: null
keywords: [last one wins, math games, strategy games, restaurant, brain teaser]
