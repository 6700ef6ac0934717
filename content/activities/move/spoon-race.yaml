id: spoon-race
title: Egg and Spoon Race
emoji: 🥄
summary: Hurry a wobbly sock across the room on a spoon without dropping it.
description: A balled-up sock stands in for the egg, so there is nothing to mop up. The faster your child goes, the more it wobbles, so they must find their own top speed.
ageMin: 3
ageMax: 7
durationMin: 10
setupMin: 2
difficulty: medium
setting: either
playersMin: 1
playersMax: 4
mess: low
adult: nearby
moments: []
skills: [Balance, Focus and self-control]
benefits:
  - Keeping a spoon level calls for smooth, even steps.
  - Wanting to rush and choosing to slow down is self-control.
supplies:
  - materialId: spoons
    label: A soup spoon for each racer
  - materialId: socks
    label: 5 adult socks, each balled up tight
  - materialId: plastic-bowls
    label: A bowl for the nest
    alternatives: [pots]
hazards: [W-space]
steps:
  - Heap the rolled socks at the start and set the nest six big steps away.
  - Have your child load one on the spoon and put their free hand behind their back.
  - Call "go." They walk to the nest with the spoon held low, tip it in and come back for another.
  - Yell "splat" when one falls. They reload on that spot and keep going.
  - Hatch the full nest with a lot of cheeping, then see if a second race can be quicker.
say:
  - It wobbled and you saved it!
  - Smooth feet, steady spoon.
easier: Use a big serving spoon, and let a thumb rest on the sock.
harder: Add a full turn and a squat halfway along.
olderChild: null
keywords: [egg and spoon, relay, sports day, party games, easter]
exceptions:
  - word: egg
    reason: It is only the usual name of the race. A sock rides on the spoon.
