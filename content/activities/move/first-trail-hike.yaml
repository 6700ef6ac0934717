id: first-trail-hike
title: First Trail Hike
emoji: 🥾
summary: Take a short woodland trail in stages, with a new way to travel on each.
description: A plain walk feels long, but four short missions do not. Your child steps on roots, sneaks like a fox and reaches a summit they get to name.
ageMin: 4
ageMax: 7
durationMin: 90
setupMin: 10
long: outing
difficulty: medium
setting: outdoor
playersMin: 2
playersMax: 6
mess: low
adult: leads
moments: [energy]
skills: [Balance, Noticing nature]
benefits:
  - Choosing where each foot goes on a rough path builds sure footing.
  - Moving quietly lets your child hear what lives there.
supplies: []
hazards: [W-sun, W-nature, W-road]
safetyNote: Pick a marked trail away from open water and steep drops. Bring drinks, keep your child in sight and check for ticks.
steps:
  - Choose an easy trail of about 2 km (just over a mile) in all. Agree that everyone waits at each fork.
  - Travel the first stage as mountain goats, stepping on every dry root and bump you can reach.
  - Go on as foxes, placing each foot without a sound. Stop and point when you hear something move.
  - Pick a summit after about half an hour, even if it is only a big tree. Let your child name it, and rest there.
  - Head back as deer, bounding to a tree a little way ahead and then standing alert.
  - Let your child choose how to cover the last stage, and touch the trail sign together.
say:
  - You found a good place for that foot.
  - Look back at how far we've come.
easier: Turn around after 15 minutes, while they still want more.
harder: Choose a trail with a real hill, and have them spot every trail sign.
olderChild: null
keywords: [hiking, woods, forest, nature walk, day out, weekend]
