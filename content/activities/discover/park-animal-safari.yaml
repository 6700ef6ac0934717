id: park-animal-safari
title: Park Animal Safari
emoji: 🐿️
summary: Spend a slow morning finding something that flies, something furry and something tiny.
description: Pigeons, squirrels and ants are big game to a toddler. This outing has three short lookouts with rides and rests between them. The time includes getting there and back.
ageMin: 1
ageMax: 4
durationMin: 70
setupMin: 5
long: outing
difficulty: easy
setting: outdoor
playersMin: 2
playersMax: 5
mess: low
adult: leads
moments: []
skills: [Noticing nature, Talking and listening]
benefits:
  - Real animals peck, sniff and scurry in ways no picture can show.
  - A hand sign for each creature lets your child tell you what they saw.
supplies: []
hazards: [W-sun, W-road, W-nature]
safetyNote: Watch animals from a distance, with no touching or feeding. Choose a route well away from any water.
steps:
  - Travel to a park and stop first at an open lawn. Watch a bird with your child until it leaves, then flap your hands.
  - Move on to the trees to look for a squirrel or a passing dog. Wag a finger for its tail.
  - Rest for twenty minutes of cuddles or free play. While you are low down, search the ground for an ant and wiggle your fingers.
  - Go home past all three lookouts, making each animal's sign as you say goodbye.
say:
  - Look, a pigeon!
  - Peck, peck, peck.
  - Bye-bye, squirrel.
easier: Pick one bench with a good view and let the animals come to you.
harder: Follow one animal with your eyes until you find out what it eats.
olderChild: Be the safari scout, and signal each new animal to the little one without making a sound.
keywords: [wildlife, animal spotting, day out, nature walk, squirrels, park]
