id: duck-duck-goose
title: Duck, Duck, Goose
emoji: 🦆
summary: Pat each head around the ring, pick a goose and run for their place.
description: Everyone sits very still, half hoping to be picked. It works with as few as three if you spread out and go around more than once.
ageMin: 3
ageMax: 7
durationMin: 10
setupMin: 0
difficulty: easy
setting: either
playersMin: 3
playersMax: 10
mess: low
adult: joins
moments: [energy]
skills: [Running and jumping, Focus and self-control]
benefits:
  - Springing up and running a curve builds speed and agility.
  - Sitting tight through every duck is hard, useful waiting.
supplies: []
hazards: [W-space]
steps:
  - Seat the players in a wide ring, with room to run around the outside. Be the first picker yourself.
  - Stroll behind them, touching each head lightly and saying "duck." After a while, say "goose" instead.
  - Run around the ring with the goose after you, and try to sit in their empty spot. If they tag you first, honk loudly.
  - Make the goose the new picker either way. Stop when everyone has picked three times.
say:
  - Duck, duck, duck, goat! Fooled you.
  - You're the goose! Run, run!
easier: Waddle instead of running, and point the goose the right way around.
harder: Send the goose around the opposite way, with a stop to shake hands when the runners meet.
olderChild: null
keywords: [duck duck gray duck, circle games, party games, playdate]
