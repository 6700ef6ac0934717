id: walk-the-ball
title: Walk the Ball
emoji: 🐶
summary: Take a ball around the park like a puppy, one kick at a time.
description: This puppy only moves when a foot nudges it, and it never goes quite where it should. Children who hate walks will follow it across a whole field.
ageMin: 2
ageMax: 4
durationMin: 40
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
safetyNote: Carry the ball yourself until you are deep inside the park.
steps:
  - Go to a big grassy park. Set the ball down, give it a puppy name and let your child pat it.
  - Point to a tree that the puppy wants to sniff. Have your child kick it there, however many kicks that takes.
  - Bark when it rolls off course, and run after it together. Visit three or four more trees.
  - Sit down for a rest halfway, with the puppy panting in someone's lap.
  - Take turns kicking it back the way you came. Pick up your tired pet well before the gate.
say:
  - Come back, you silly puppy!
  - Little kick, little kick, big kick.
easier: Stop the ball with your foot before each kick, so it is still.
harder: Teach the puppy to sit by resting one foot on top of it.
olderChild: Run ahead and stand with wide legs, making a gate for the puppy to roll through.
keywords: [kicking, park, dogs, toddler soccer, ball games]
