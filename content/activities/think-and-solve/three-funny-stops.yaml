id: three-funny-stops
title: Three Funny Stops
emoji: 🚏
summary: Do the same silly thing at the same spots on each lap, then forget one.
description: Toddlers adore a ritual. By the third time around they know that the bench gets a knock. They will not let you walk past it.
ageMin: 1
ageMax: 3
durationMin: 10
setupMin: 0
difficulty: easy
setting: outdoor
playersMin: 2
playersMax: 4
mess: low
adult: leads
moments: []
skills: [Memory, Talking and listening]
benefits:
  - Linking a place with an action builds a first mental map.
  - Putting you right gives your child a strong reason to point or speak.
supplies: []
hazards: [W-sun, W-nature]
safetyNote: Make your loop in a park or yard, away from traffic.
steps:
  - Choose three things a few steps apart, such as a bench, a tree and a post.
  - Carry or walk your child around them. Knock on the first, hoot at the second and bow to the third.
  - Repeat the lap exactly. Next time, stop at each place and wait for them to start the action.
  - Stroll right past one stop and let them protest. Hurry back to say sorry to it, and finish the round.
say:
  - Knock, knock, bench!
  - What happens here?
  - Oh, I forgot!
easier: Go back and forth to one stop, and take any wriggle or look as their answer.
harder: Add a fourth stop, and ask what is coming before you get there.
olderChild: Add a stop of your own, then lead the whole lap in reverse order.
keywords: [park, backyard, stroller, toddler walk, routines]
