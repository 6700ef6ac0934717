id: hopscotch
title: Hopscotch
emoji: 🔢
summary: Chalk the squares, toss a stone and hop there and back.
description: Children play some form of this all over the world. The stone blocks a different square each turn, so the feet always have a new pattern to work out.
ageMin: 5
ageMax: 7
durationMin: 20
setupMin: 3
difficulty: medium
setting: outdoor
playersMin: 1
playersMax: 5
mess: low
adult: nearby
moments: [energy]
skills: [Balance, Throwing and catching, Counting]
benefits:
  - Bending for the stone on one leg is a real test of balance.
  - Landing it in a square takes a soft, well-judged toss.
  - Working up the grid and back rehearses number order both ways.
supplies:
  - materialId: chalk
    label: A piece of chalk
  - materialId: stones
    label: A flat stone or a balled-up sock for each player
    alternatives: [socks]
hazards: [W-sun]
safetyNote: Draw on dry paving in a playground or patio, where no cars can come.
steps:
  - Draw a path of ten numbered squares, each twice your child's shoe length. Put 4 and 5 side by side, and 7 and 8 too.
  - Have your child toss the stone into square 1.
  - Send them hopping over that square and on up. They put one foot in single squares and both feet down at the pairs.
  - Have them turn at 10 and hop back, stopping to pick up the stone on the way.
  - Aim for square 2 next, and so on. A missed throw or a foot on a line means trying that number again.
  - Chalk their initial beside the highest square they reach today.
say:
  - Hop, hop, hop, two feet!
  - You picked it up without tipping.
easier: Place the stone by hand, and jump with both feet in every square.
harder: Go up on one leg and come back on the other.
olderChild: null
keywords: [hop scotch, rayuela, playground games, sidewalk chalk, hopping]
