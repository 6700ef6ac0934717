id: bathtub-sea-captain
title: Bathtub Sea Captain
emoji: 🚢
summary: Sail a ferry past a sea monster who wants something new each trip.
description: Your hand is a sea monster, and it guards the only way to port. It can't be fought, only won over. Your child has to find out what is wrong and make a deal.
ageMin: 4
ageMax: 7
durationMin: 10
setupMin: 1
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 3
mess: low
adult: joins
moments: [bath]
skills: [Imagination, Talking and listening]
benefits:
  - Answering a monster on the spot keeps a story moving.
  - Striking a bargain means asking, listening and offering.
supplies:
  - materialId: bath
    label: A shallow, warm bath
  - materialId: plastic-bowls
    label: A plastic bowl for a ship
    alternatives: [food-containers]
  - materialId: washcloth
    label: A washcloth for the monster
  - materialId: toys
    label: 3 bath toys as passengers
hazards: []
steps:
  - Have your seated child load one passenger and set sail from their tummy toward their toes.
  - Drape the washcloth over your hand and rise from the deep, dripping. Grumble that nobody may pass.
  - Let the captain ask what is wrong. Perhaps you have a toothache, or nobody came to your birthday.
  - Turn down the first offer and make a few waves. Accept the next idea and tow the ship to port.
  - Come up with a new trouble for each passenger. On the last trip, ask shyly to join the crew.
say:
  - Who dares to sail my sea?
  - Hmm. Make it two songs and we have a deal.
easier: Have the monster say just what it wants, like a song or a back scratch.
harder: Let your child be the monster while you try to trick your way past.
olderChild: null
keywords: [boats, sea monster, pirates, mermaids, bath time, role play]
