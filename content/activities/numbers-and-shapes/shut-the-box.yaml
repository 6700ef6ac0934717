id: shut-the-box
title: Shut the Box
emoji: 🗃️
summary: Roll two dice and flip cards that add up to the total, until none are left.
description: An eight can shut the eight, or the five and the three. Choosing well is the whole trick in this old dice game. It is just as gripping alone as against you.
ageMin: 7
ageMax: 7
durationMin: 15
setupMin: 2
difficulty: hard
setting: indoor
playersMin: 1
playersMax: 4
mess: low
adult: nearby
moments: []
skills: [Counting, Problem solving]
benefits:
  - Breaking one total into different parts makes adding flexible.
  - Saving small numbers for later is real strategy.
supplies:
  - materialId: dice
    label: 2 dice
  - materialId: playing-cards
    label: 9 cards, from ace to nine
hazards: []
steps:
  - Have your child lay the cards face up in order. The ace is worth one.
  - Let them roll both dice and flip any cards that make exactly that total.
  - Keep rolling and flipping. Once the seven, eight and nine are down, they may roll just one of the dice.
  - Stop at a roll that can't be made. Count the cards still showing, and aim for fewer next time.
  - Play five rounds, or until someone flips all nine.
say:
  - Is there another way to make nine?
  - Only the two and the four are left.
easier: Use ace to six with one of the dice, and allow three misses.
harder: Add up the leftover cards for a score, and keep a total over three rounds.
olderChild: null
keywords: [dice games, number bonds, adding, one player, canoga]
