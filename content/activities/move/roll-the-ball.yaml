id: roll-the-ball
title: Roll the Ball
emoji: 🏐
summary: Sit toe to toe and send a ball back and forth.
description: This is the very first game of catch. Your legs make a fence, so even a wild swipe sends the ball back to you.
ageMin: 1
ageMax: 2
durationMin: 5
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 4
mess: low
adult: joins
moments: []
skills: [Throwing and catching, Playing together]
benefits:
  - Trapping a slow ball gets eyes and hands ready for catching.
  - Giving it up and getting it back is a first taste of turns.
supplies:
  - materialId: soft-ball
    label: A large soft ball
hazards: []
safetyNote: Pick a ball that teeth cannot tear bits from.
steps:
  - Sit on the floor with your legs wide. Settle your child between your feet, facing you.
  - Drum on the ball until they look, then roll it slowly into their hands.
  - Hold out your palms and wait. Cheer for any push, pat or swipe that moves it.
  - Scoot back a little every few rolls. End by rolling it up their legs to their tummy.
say:
  - Here it comes!
  - You got it!
  - Push!
easier: Sit behind your child and push the ball at a wall together, so it comes back.
harder: Stand with your feet apart and let them roll it through the arch.
olderChild: Sit at a third corner and send the ball to the little one with a fancy spin.
keywords: [rolling a ball, ball games, baby games, taking turns]
