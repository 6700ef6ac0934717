id: bug-hunt
title: Bug Hunt
emoji: 🐞
summary: On a mild day, peek under, behind and between things to find where the bugs live.
description: Lift one flat rock and a whole town runs for cover. Minibeasts live in every park and along most walls. The trick is to think like one and look where it is dark and damp.
ageMin: 3
ageMax: 7
durationMin: 20
setupMin: 0
difficulty: easy
setting: outdoor
playersMin: 2
playersMax: 5
mess: medium
adult: joins
moments: []
skills: [Noticing nature, Focus and self-control]
benefits:
  - Searching damp and dry spots reveals what small creatures need from a home.
  - Tracking a single ant takes still feet and patient eyes.
supplies: []
hazards: [W-sun, W-nature]
safetyNote: Look without touching. Where snakes, scorpions, fire ants or venomous spiders live, lift nothing and watch from the path.
steps:
  - Choose a shady edge, like the foot of a hedge, far from traffic. Squat together and stare until something moves.
  - Let your child pick a small log or rock. Tip it yourself, far edge first, so anything under it runs away from you.
  - Watch one creature for as long as you can. Check its legs, its feelers and how it gets along.
  - Lower the roof gently, then try bark cracks and long grass. Let your child invent a name for each find.
  - Vote for the bug of the day, and take turns copying how it moves.
say:
  - That one rolled into a ball!
  - Where would you hide if you were tiny?
easier: Find one ant and follow it wherever it goes.
harder: Find one creature with no legs, one with six, and one with more than six.
olderChild: null
keywords: [minibeasts, mini beasts, insects, creepy crawlies, backyard, garden]
