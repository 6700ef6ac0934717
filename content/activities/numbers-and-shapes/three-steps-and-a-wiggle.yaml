id: three-steps-and-a-wiggle
title: Three Steps and a Wiggle
emoji: 🐛
summary: Cross the grass three counted steps at a time, with a wiggle after each set.
description: One, two, three, wiggle! The count tells your child just when the silly part is coming. It works on their own feet or riding on your hip.
ageMin: 1
ageMax: 4
durationMin: 5
setupMin: 0
difficulty: easy
setting: outdoor
playersMin: 2
playersMax: 6
mess: low
adult: joins
moments: [energy]
skills: [Counting, Sorting and patterns, Balance]
benefits:
  - Stomping once for each number puts counting into the legs.
  - Repeating steps and wiggles lets a child feel a pattern.
supplies: []
hazards: [W-sun]
safetyNote: Choose level grass far from traffic. Steady a new walker around the chest.
steps:
  - Pick a goal about 20 paces away, such as a bench. Stand beside your child, or carry them.
  - Stomp three steps toward it, counting each out loud. Stop and wiggle from top to toe.
  - Repeat all the way there. Hold still for a moment after "three" to see if they wiggle first.
  - Come back with quick steps and a new move, like a squat. Arrive with a hug.
say:
  - One, two, three...
  - Wiggle, wiggle!
easier: Carry your child snugly and sway from side to side after each count.
harder: Let your child call any number up to five and take exactly that many steps.
olderChild: Guess how many wiggles it will take to get there, then lead the way and count them.
keywords: [counting steps, movement pattern, park, new walker]
