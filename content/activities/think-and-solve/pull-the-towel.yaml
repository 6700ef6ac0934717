id: pull-the-towel
title: Pull the Towel
emoji: 💡
summary: A toy sits out of reach on a towel, and your child discovers how to get it.
description: Stretching does not work, but the towel is right there. You can see the very moment the idea arrives.
ageMin: 1
ageMax: 1
durationMin: 5
setupMin: 1
difficulty: medium
setting: indoor
playersMin: 2
playersMax: 2
mess: low
adult: leads
moments: []
skills: [Problem solving, Experimenting]
benefits:
  - Moving one thing to get another is your child's first two-step plan.
  - Trying an empty towel shows that the toy has to be on top.
supplies:
  - materialId: towel
    label: 2 dish towels
  - materialId: stuffed-animals
    label: A favorite stuffed animal
hazards: []
safetyNote: Clear the table fully. Put tablecloths away from now on, because this trick works on them too.
steps:
  - Sit at a bare table with your child on your lap. Lay one towel stretching away from them, with the animal on its far end.
  - Wait while they reach and think. If nothing happens, twitch the near end so the animal moves.
  - Celebrate when they reel it in. Set it up a few more times.
  - Lay both towels side by side, with a passenger on only one. Let them choose, and keep the prize.
say:
  - Too far!
  - Hmm.
  - Here comes Teddy!
easier: Put the corner of the towel right into their fist.
harder: Sit the animal on one towel, but very close to the other.
olderChild: Sit across the table, choose which towel gets the passenger and guess which the little one will try.
keywords: [baby games, cause and effect, first puzzles, 12 months]
