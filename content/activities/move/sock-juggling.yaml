id: sock-juggling
title: Sock Juggling
emoji: 🤹
summary: Learn to keep two sock balls circling, the way Japanese otedama is played.
description: One hand throws while the other passes. Socks do not roll away when they drop, so your child spends their time trying instead of fetching.
ageMin: 6
ageMax: 7
durationMin: 15
setupMin: 1
difficulty: hard
setting: either
playersMin: 1
playersMax: 4
mess: low
adult: nearby
moments: []
skills: [Throwing and catching, Focus and self-control]
benefits:
  - Making the same small arc each time leads to sure one-handed catches.
  - A trick that takes many drops shows what sticking with it can do.
supplies:
  - materialId: socks
    label: 2 tightly balled adult socks for each juggler
hazards: [W-space]
steps:
  - Have your child kneel with one ball in their drawing hand. They toss it to eye height and catch it in the other.
  - Add the pass, sliding it straight back across to the first hand. Repeat until the circle feels smooth.
  - Put a ball in each hand. They toss the first, then quickly pass the second into the hand that just threw.
  - Let the flying ball drop at first. Once the pass is easy, they catch it in the emptied hand.
  - Chain as many circles as they can, and finish with a bow.
say:
  - Throw, pass, catch.
  - Every juggler drops. That one was close!
easier: Stay with one ball, and see how many circles it can make.
harder: Keep both going for the whole of a short song.
olderChild: null
keywords: [otedama, japan, circus, juggle, independent play]
