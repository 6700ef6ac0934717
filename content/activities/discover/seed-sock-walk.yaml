id: seed-sock-walk
title: Seed Sock Walk
emoji: 🌾
summary: Brush a fuzzy sock through dry grass and see which seeds hitch a ride.
description: Plants cannot walk, so many send their seeds off on passing fur. With a sock for a paw, your child becomes the fox that carries them. Late summer and fall give the biggest haul.
ageMin: 4
ageMax: 7
durationMin: 20
setupMin: 1
difficulty: easy
setting: outdoor
playersMin: 2
playersMax: 5
mess: medium
adult: joins
moments: []
skills: [Noticing nature, Sorting and patterns]
benefits:
  - Tugging a seed off the sock shows how plants get to new places.
  - Grouping the haul by hooks and fluff means looking for what is alike.
supplies:
  - materialId: socks
    label: An old, fuzzy adult sock for each player
  - materialId: paper
    label: A sheet of white paper
hazards: [W-sun, W-nature, W-small]
safetyNote: Stay on the path and brush only plain grasses that you have looked over. Check skin for ticks afterward.
steps:
  - Pull a sock over your child's hand and up the arm. Find a path edged with dry, unmown grass.
  - Prowl along it like foxes, sweeping paws through the grass tops for twenty steps.
  - Sit down and pick the passengers off onto the paper. Look closely at how each one held on.
  - Put matching kinds together, then sweep a different stretch and see if anything new turns up.
  - Test which kind grips best by pressing them back on and shaking hard. Leave them all beside the path.
say:
  - You have passengers, little fox.
  - This one is covered in tiny hooks.
easier: Press the sock straight onto one ripe grass head and look at what comes off.
harder: Track each kind of seed back to the plant it came from.
olderChild: null
keywords: [sock walk, seeds, autumn, fall, meadow, nature walk]
