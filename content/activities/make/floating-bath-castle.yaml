id: floating-bath-castle
title: Floating Bath Castle
emoji: 🛁
summary: Build a castle on a floating lunch box, then see if it survives a storm.
description: Building is a different game when the ground bobs up and down. Every cup tilts the whole island, and a collapse ends in a splash.
ageMin: 4
ageMax: 7
durationMin: 10
setupMin: 2
difficulty: medium
setting: indoor
playersMin: 2
playersMax: 3
mess: medium
adult: joins
moments: [bath]
skills: [Building, Experimenting]
benefits:
  - A tipping base shows your child how to spread the load.
  - Storm tests compare tall designs with low, wide ones.
supplies:
  - materialId: bath
    label: A shallow, warm bath
  - materialId: food-containers
    label: A wide, shallow plastic food container and its lid
  - materialId: plastic-cups
    label: 5 light plastic cups
hazards: []
safetyNote: Your child stays seated, even in the storm.
steps:
  - Float the open container in front of your seated child. This is the island.
  - Hand over three cups to stand upside down inside it. Let your child shift them until it floats level.
  - Have them lay the lid across the cups as an upper floor, then add turrets.
  - Announce the weather. Ripple with one finger for a breeze, then paddle a whole hand for a gale.
  - Fish out the wreck and try a new design. Let a sea monster's knee topple the last one.
say:
  - It's leaning. Which side needs a cup?
  - Storm warning for Castle Island!
easier: Hold the island still until the building is done.
harder: Blow the finished castle all the way to their toes without losing a turret.
olderChild: null
keywords: [bathtub, water play, balancing, engineering, raft]
