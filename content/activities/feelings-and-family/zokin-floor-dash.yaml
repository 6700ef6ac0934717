id: zokin-floor-dash
title: Zokin Floor Dash
emoji: 🧹
summary: Polish the floor the Japanese way, with hands on a cloth and bottom in the air.
description: In Japan, children clean their own school floors by scooting along behind a cloth called a zokin. It is half chore and half sport. Checking how gray the cloth got is oddly satisfying.
ageMin: 4
ageMax: 7
durationMin: 10
setupMin: 2
difficulty: medium
setting: indoor
playersMin: 1
playersMax: 3
mess: low
adult: nearby
moments: [energy]
skills: [Helping and self-care, Balance]
benefits:
  - Cleaning a floor they play on builds pride in a shared home.
  - Steering on hands and feet works the shoulders and tummy.
supplies:
  - materialId: towel
    label: An old, dry dish towel for each cleaner
    alternatives: [washcloth]
hazards: [W-space]
safetyNote: Use a smooth, splinter-free floor and bare feet. Keep elbows straight and the pace steady, so chins stay clear of the ground.
steps:
  - Pick a stretch of hard floor that ends well short of a wall. Fold the cloth to fit under two hands.
  - Have your child kneel, press both palms on it, and push it along one lane.
  - Tell them to lift their knees for the next lane, bottom high and eyes forward. Little steps drive the cloth along.
  - Call out each new lane, right beside the last, until the whole stretch is done.
  - Flip the cloth and admire the dirt. Bow to each other and wash hands.
say:
  - Lane three is ready for you.
  - All that came off our floor?
easier: Stay on hands and knees the whole way.
harder: Cover the floor in one unbroken zigzag, without a knee touching down.
olderChild: null
keywords: [chores, cleaning game, japan, soji, heavy work, rainy day]
