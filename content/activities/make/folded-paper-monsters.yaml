id: folded-paper-monsters
title: Folded-Paper Monsters
emoji: 👾
summary: Draw a head, fold it over, and swap without peeking.
description: In this old game, also called picture consequences, nobody sees the whole creature until the end. Bad drawing only makes it funnier.
ageMin: 4
ageMax: 7
durationMin: 10
setupMin: 1
difficulty: easy
setting: either
playersMin: 2
playersMax: 5
mess: low
adult: joins
moments: [waiting]
skills: [Drawing and creating, Playing together]
benefits:
  - Monsters can't look wrong, so your child draws freely.
  - Each creature belongs to everyone who added a part.
supplies:
  - materialId: paper
    label: A sheet of paper each
  - materialId: crayons
    label: A crayon or pencil each
    alternatives: [pencil]
hazards: []
steps:
  - Fold each sheet into thirds, like a letter, and flatten it out again.
  - Each draw a secret head in the top part. Run two neck lines just past the first crease.
  - Fold the head back out of sight and swap papers.
  - Draw a body and arms from the neck lines, ending just past the next crease. Fold back and swap again.
  - Add legs, wheels or tentacles in the last space.
  - Open them one at a time, and give each monster a name and a voice.
say:
  - No peeking. Mine is very strange.
  - What does this one eat for breakfast?
easier: Play with the paper open, so your child can see where to join on.
harder: Add a hidden strip where each player writes half of the monster's name.
olderChild: null
keywords:
  [
    picture consequences,
    exquisite corpse,
    heads bodies legs,
    drawing game,
    restaurant,
  ]
