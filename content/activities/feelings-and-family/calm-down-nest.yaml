id: calm-down-nest
title: Calm-Down Nest
emoji: 🐣
summary: Your child builds a soft nest to fly to whenever their feathers get ruffled.
description: Birds build their nests one trip at a time, and so does your child. Then they test it with some pretend bad moods. This cozy corner is always their choice and never a punishment.
ageMin: 3
ageMax: 6
durationMin: 15
setupMin: 2
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 3
mess: low
adult: joins
moments: [lying-down]
skills: [Feelings and calming, Building]
benefits:
  - Practicing a retreat while happy makes it easier to find when upset.
  - Getting soft walls to stay in a ring takes some arranging.
supplies:
  - materialId: cushions
    label: 4 cushions
  - materialId: blanket
    label: A light blanket
  - materialId: picture-books
    label: A favorite book
    optional: true
hazards: []
safetyNote: Build on the floor, away from heaters and cords. Keep faces uncovered, and never let a baby rest in it.
steps:
  - Rest where you can see a quiet corner. Have your child fly the cushions there, one per trip, and make a ring.
  - Tell them to line it with the blanket and turn around in it until it fits. They can add one comforting thing.
  - Call out some bad bird news, like "A squirrel took your worm!" They squawk and flap home in a huff.
  - Let them snuggle down and smooth each wing slowly, from shoulder to fingertips. They cheep when they feel better.
  - Agree on one bird call for "come cuddle me" and one for "not yet." Let them stay as long as they like.
say:
  - Those feathers look very ruffled.
  - What would make it even cozier?
easier: Make the ring yourself and let them add the lining.
harder: Ask them to think of three things that help when they are upset, and test each one.
olderChild: Build a nest next door, and fly over with a pretend worm when the little one cheeps.
keywords: [calm corner, cozy corner, quiet time, big feelings, independent play]
