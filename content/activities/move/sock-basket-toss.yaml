id: sock-basket-toss
title: Sock Basket Toss
emoji: 🧦
summary: Roll socks into balls and aim for the basket.
description: Rolled socks are soft enough to throw indoors and land with a good thump. Every hit earns a step back, so the game grows with your child's aim.
ageMin: 2
ageMax: 6
durationMin: 10
setupMin: 1
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 4
mess: low
adult: joins
moments: [energy]
skills: [Throwing and catching, Focus and self-control]
benefits:
  - Throwing at a target teaches the arm when to let go.
  - Stopping to aim before each throw builds focus.
supplies:
  - materialId: socks
    label: 5 pairs of adult socks
  - materialId: laundry-basket
    label: A laundry basket
    alternatives: [large-box]
hazards: [W-space]
steps:
  - Roll each pair of socks into a ball. Put the basket on the floor against a bare wall.
  - Stand your child one step from the basket and let them throw the first ball in.
  - Take one big step back together after each hit. After a miss, race to fetch the ball.
  - Tip the basket out and play again. Finish by throwing all five at once.
say:
  - That one flew so high!
  - Look at the basket. Ready, throw!
easier: Hold the basket yourself and move it to catch each throw.
harder: Try throwing backward, between the legs.
olderChild: Carry the basket slowly around the room and try to catch every throw in it.
keywords: [basketball, target practice, rainy day]
