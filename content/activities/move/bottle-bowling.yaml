id: bottle-bowling
title: Bottle Bowling
emoji: 🎳
summary: Stand up empty bottles in a hallway and roll for a strike.
description: Empty bottles go down with a huge clatter and do no harm. The hallway walls act as bumpers, so nearly every roll hits something.
ageMin: 2
ageMax: 6
durationMin: 10
setupMin: 2
difficulty: easy
setting: indoor
playersMin: 1
playersMax: 4
mess: low
adult: nearby
moments: []
skills: [Throwing and catching, Counting]
benefits:
  - A low, straight roll uses the same motion as an underhand throw.
  - Seeing what fell and what stayed gives small numbers a meaning.
supplies:
  - materialId: plastic-bottles
    label: 6 empty plastic bottles, with the caps put away
    alternatives: [cardboard-tubes, plastic-cups]
  - materialId: soft-ball
    label: A large soft ball
hazards: [W-space]
steps:
  - Stand the bottles in a tight triangle at the end of a hallway or by a wall. If you have cups, stack a pyramid.
  - Take your child three big steps back. Show them how to squat and roll the ball with both hands.
  - Let them keep rolling until every bottle is down. Say how many are left each time.
  - Help them set up again in any shape they like, such as a row or a ring.
  - End with one roll from very close, for a sure strike.
say:
  - Crash! Only two still standing.
  - Bend low and push it along the floor.
easier: Let them sit one step from the bottles to roll.
harder: Bowl one-handed from six steps away, with only two tries to clear them all.
olderChild: Design a new bottle layout each round, then try it yourself by bouncing the ball off the wall.
keywords: [skittles, ten-pin, indoor bowling, rainy day, recycling]
