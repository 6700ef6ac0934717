id: rock-paper-scissors
title: Rock, Paper, Scissors
emoji: ✌️
summary: Count to three, show a hand shape and see whose wins.
description: Known in Japan as janken, this takes seconds and gives a child an even chance against anyone. It also settles who goes first in every other game.
ageMin: 5
ageMax: 7
durationMin: 5
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 2
mess: low
adult: joins
moments: [waiting, lying-down]
skills: [Focus and self-control, Problem solving]
benefits:
  - Showing on the beat, and not switching after, takes self-control.
  - Spotting your habits lets your child plan a winning shape.
supplies: []
hazards: []
safetyNote: Act out each win with a soft touch, so no knuckles get hurt.
steps:
  - Practice the shapes with your child. A fist is rock, a flat hand is paper and two spread fingers are scissors.
  - Show what beats what. Rock crushes scissors, scissors cut paper and paper covers rock.
  - Bob your fists as you chant "Rock, paper, scissors," then both show a shape on "shoot." Matching shapes mean go again.
  - Follow a secret habit for a while, such as rock every other turn. Tell your child there is one to catch.
  - Keep score on your spare hands, and stop when someone has all five fingers up.
say:
  - Rock, paper, scissors, shoot!
  - You read my mind!
easier: Make the shapes behind your backs, then bring them out together.
harder: Show a shape with each hand, then both take one away on a count of three.
olderChild: null
keywords: [janken, roshambo, japan, hand games, queue]
exceptions:
  - word: scissors
    reason: It is a shape made with two fingers.
  - word: paper
    reason: It is a flat hand.
