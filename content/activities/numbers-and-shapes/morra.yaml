id: morra
title: Morra
emoji: 🖐️
summary: Flash some fingers and call out what you think the total will be.
description: This quick finger game has been played in Italy since Roman times. Both players show a hand and call a number at once. A round takes five seconds, so there is always time for another.
ageMin: 6
ageMax: 7
durationMin: 5
setupMin: 0
difficulty: medium
setting: either
playersMin: 2
playersMax: 2
mess: low
adult: joins
moments: [waiting]
skills: [Counting, Problem solving]
benefits:
  - Totaling two hands again and again makes small sums familiar.
  - Picking a call that fits their own fingers takes some logic.
supplies: []
hazards: []
safetyNote: Sit an arm's length apart and show fingers low down, away from eyes.
steps:
  - Face your child, each with one fist closed. Secretly decide how many fingers to show, from one to five.
  - Bob your fists three times. Open them on the third, and each call a total from two to ten.
  - Count all the fingers together. Anyone who called the exact total gets a point.
  - Keep score on your spare hands. The first to three points wins.
say:
  - Uno, due, tre!
  - Your four and my two make six.
easier: Say your guesses first, then show your fingers.
harder: Play in a steady beat, with no pause for counting between rounds.
olderChild: null
keywords: [finger games, hand games, italian, adding, odds and evens]
