id: which-lid-fits
title: Which Lid Fits?
emoji: 🍲
summary: Three pots and three muddled lids make a clanging first puzzle.
description: One lid falls right in, one slides off and one settles with a perfect clunk. The pots give the answer themselves, so you can get on with dinner.
ageMin: 1
ageMax: 3
durationMin: 10
setupMin: 1
difficulty: easy
setting: indoor
playersMin: 1
playersMax: 2
mess: low
adult: nearby
moments: [cooking]
skills: [Problem solving, Shapes and measuring]
benefits:
  - Testing, swapping and testing again is how all puzzles get solved.
  - Too big and too small become things your child can see and hear.
supplies:
  - materialId: pots
    label: 3 light pots of clearly different sizes, with all-metal or plastic lids
    alternatives: [food-containers]
hazards: [W-kitchen]
safetyNote: Use cold pots straight from the cupboard, and check that any knobs are tight.
steps:
  - Line up the pots on the floor, out of your way, with their lids on.
  - Let your child take every lid off. Slide the lids into a jumble.
  - Say that the pots want their hats back, and put a wrong one on to get things started.
  - Leave the testing to them and comment from where you are. When all three are covered, clap and mix them once more.
say:
  - Too small!
  - Try another.
  - It fits!
easier: Offer a single pot and its lid, for taking off and putting on.
harder: Ask them to point to the right pot before they try each lid.
olderChild: Shut your eyes and match the lids by feel, as the little one hands them to you.
keywords: [pots and pans, matching, kitchen play, independent play, tupperware]
