id: pass-the-shoe
title: Pass the Shoe
emoji: 👞
summary: Pass shoes on the beat, and try not to end up with a heap.
description: Everyone grabs and passes at the same moment, so the shoes thump around like clockwork. Then comes a fake pass that trips everyone up. Children in Ghana and Brazil play games like this.
ageMin: 5
ageMax: 7
durationMin: 10
setupMin: 1
difficulty: hard
setting: either
playersMin: 2
playersMax: 8
mess: low
adult: joins
moments: []
skills: [Rhythm and dance, Playing together, Focus and self-control]
benefits:
  - Hearing all the shoes land at once tells a child they are on the beat.
  - The game only works when everyone adjusts to each other.
supplies:
  - materialId: shoes
    label: A clean, light shoe for each player
    alternatives: [plastic-cups]
hazards: []
safetyNote: Keep your spare hand in your lap, out of the way of landing shoes.
steps:
  - Sit on the floor, face to face or in a ring, each with a shoe in front of you.
  - Chant "grab, pass" slowly with your child. On "pass," everyone thumps their shoe down in front of the next player and lets go.
  - Learn the fake pass, to the words "yours, mine, yours." Tap the shoe by your neighbor, tap it back home, then really pass it.
  - Join them into a round of three plain passes and one fake.
  - Untangle any pileup and start again. Try for three clean rounds, each faster than the last.
say:
  - Grab, pass. Grab, pass.
  - How did I get all the shoes?
easier: Leave out the fake pass.
harder: Switch hands and direction after every round without stopping.
olderChild: null
keywords: [passing game, circle game, cup game, obwisana, camp games]
