id: chopsticks-finger-game
title: Chopsticks Finger Game
emoji: ✌️
summary: Tap hands to add fingers, and knock out any hand that reaches five.
description: This playground favorite needs nothing but four hands. The sums are tiny, but the tactics are deep. Expect to start losing for real within a week.
ageMin: 6
ageMax: 7
durationMin: 10
setupMin: 0
difficulty: hard
setting: either
playersMin: 2
playersMax: 4
mess: low
adult: joins
moments: [waiting]
skills: [Counting, Problem solving]
benefits:
  - Each tap is a small sum with the answer shown on fingers.
  - Spotting which tap is risky starts a child thinking ahead.
supplies: []
hazards: []
safetyNote: Tap softly, since an outstretched finger is easy to jam.
steps:
  - Hold out both hands each, with one finger showing on every hand.
  - Take turns tapping one of the other player's hands. It adds the tapping hand's fingers to its own.
  - Try an example. When your two taps their one, they show three and you still show two.
  - Put a hand behind your back when it reaches five or more.
  - Play until only one person has a hand left. Let the other start the next game.
say:
  - My two and your two make four.
  - What could I do to you after that?
easier: Say each sum aloud before the tap, and allow take-backs.
harder: Allow a turn to split an even hand in half, bringing a lost hand back.
olderChild: null
keywords: [chopsticks, finger games, hand games, strategy, adding]
