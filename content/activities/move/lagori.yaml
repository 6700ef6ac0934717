id: lagori
title: Lagori
emoji: 💥
summary: Knock down a stack, then rebuild it before the ball comes back.
description: This favorite from India is also called pitthu. One good throw starts a mad scramble. You chase the ball while your child stacks as fast as they can.
ageMin: 5
ageMax: 7
durationMin: 20
setupMin: 2
difficulty: medium
setting: outdoor
playersMin: 2
playersMax: 8
mess: low
adult: joins
moments: [energy]
skills: [Throwing and catching, Running and jumping, Hand control]
benefits:
  - A narrow target rewards a throw that is both straight and strong.
  - Fielding means a flat-out sprint and a quick turn.
  - Stacking in a hurry teaches hands to stay careful when excited.
supplies:
  - materialId: blocks
    label: 7 large blocks that stack
    alternatives: [food-containers, small-boxes]
  - materialId: soft-ball
    label: A soft ball
hazards: [W-sun]
safetyNote: Play in an open space far from traffic, and tag with the ball held in your hands.
steps:
  - Pile all seven pieces into a tower on level ground. Stand together four big steps back.
  - Let your child throw until it topples, moving a step closer after every three misses.
  - Run after the ball the moment it falls. Meanwhile, your child races in and starts rebuilding.
  - Carry the ball back and toss it up 20 times, or five if a child is fielding. Then run in to tag the builder.
  - Score a point for the builder if they finish first and shout "lagori!" Otherwise, the point is yours.
  - Change places each round, and play to five points.
say:
  - I've got the ball! Here I come!
  - Lagori! You beat me by a second.
easier: Use a tower of four pieces.
harder: Cut your tosses from 20 to ten.
olderChild: null
keywords: [seven stones, pitthu, india, team games, ball games]
