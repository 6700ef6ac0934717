id: pop-up-whale
title: Pop-Up Bathtub Whale
emoji: 🐳
summary: Push a sealed container under the bath water and watch it spring back up.
description: A container full of air will not stay down. It shoves against your child's hands, then bobs up like a whale. The wait before you let go is half the fun.
ageMin: 1
ageMax: 3
durationMin: 5
setupMin: 2
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 3
mess: medium
adult: joins
moments: [bath]
skills: [Experimenting, Using the senses]
benefits:
  - Seeing the whale return each time leads to a first prediction.
  - Small hands get to feel water pushing upward.
supplies:
  - materialId: bath
    label: A shallow, warm bath
  - materialId: food-containers
    label: A small, shallow plastic container with a tight lid
hazards: []
steps:
  - Seal the empty container and float it beside your seated child's knee, so they need not lean. This is your whale.
  - Press it to the bottom, well clear of their face. Pause, gasp, and slide your hand off.
  - Steady their back with one hand, and let them help with the next dive. Feel the whale push, then let go together.
  - Scoop the container full and close it for one last dive. This whale is too sleepy to jump, so say good night.
say:
  - Down goes whale.
  - Wait, wait, bloop!
easier: Do the diving yourself and let your child grab the whale as it surfaces.
harder: Try the container half full and let them feel whether it pushes as hard.
olderChild: Steer the whale along the bottom and surprise the little one with where it comes up.
keywords: [bath time, floating, water play, sea animals, science]
