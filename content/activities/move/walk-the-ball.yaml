id: walk-the-ball
title: Walk the Ball
emoji: 🏞️
summary: Kick a ball across the park and go wherever it leads.
description: The ball is your tour guide, and it never goes quite where anyone expects. Every place it stops has something to see. Children who dislike walks will follow it across a whole field.
ageMin: 2
ageMax: 4
durationMin: 35
setupMin: 5
long: outing
difficulty: easy
setting: outdoor
playersMin: 2
playersMax: 4
mess: low
adult: joins
moments: [energy]
skills: [Running and jumping, Balance]
benefits:
  - Chasing each kick adds up to a lot of happy running.
  - Every kick is a brief stand on one leg.
supplies:
  - materialId: soft-ball
    label: A large ball that rolls well on grass
hazards: [W-sun, W-road]
safetyNote: Carry the ball yourself until you are deep inside the park, far from traffic and open water.
steps:
  - Go to a big grassy park. Set the ball down in the middle and announce that it will choose the way today.
  - Have your child kick it in any direction, and run after it together.
  - Crouch where it stops and see what it has found, such as a bump, a shadow or some long grass. Then kick again.
  - Sit down for a rest after about ten stops. Hold the ball to your ear and report that it wants bigger kicks.
  - Take turns kicking it back the way you came. Pick it up well before the edge of the park.
say:
  - What did the ball find this time?
  - Little kick, little kick, big kick.
easier: Stop the ball with your foot before each kick, so it is still.
harder: Have them catch up with the rolling ball and stop it with the side of a foot.
olderChild: Run ahead and stand with wide legs, making a moving gate for each kick to roll through.
keywords: [kicking, park, toddler soccer, ball games, toddler walk]
