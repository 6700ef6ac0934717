id: shoebox-shape-sorter
title: Shoebox Shape Sorter
emoji: 📦
summary: Find out which things fit the round hole and which fit the slot.
description: A tube will not go through a slot, however hard you push. Two very different holes make a shape sorter that is just hard enough for a toddler.
ageMin: 1
ageMax: 2
durationMin: 15
setupMin: 5
difficulty: medium
setting: indoor
playersMin: 1
playersMax: 2
mess: low
adult: nearby
moments: []
skills: [Shapes and measuring, Sorting and patterns, Problem solving]
benefits:
  - Turning a tube to meet its hole draws attention to shape.
  - Choosing between two holes sorts flat things from tall ones.
supplies:
  - materialId: small-boxes
    label: A deep shoebox with a lid, emptied of tissue and drying packets
  - materialId: cardboard-tubes
    label: 3 short cardboard tubes
  - materialId: food-containers
    label: 3 plastic lids, each wider than your palm
  - materialId: scissors
    label: Scissors, for you only
    adultOnly: true
hazards: []
safetyNote: Take away any cardboard that gets chewed, since soggy bits can come off.
steps:
  - Cut two holes in the box top yourself, one round for tubes and one thin for lids. Put away scissors and scraps.
  - Drop one tube and one lid through their holes while your child watches.
  - Hand over the rest. If a shape jams, wait a few seconds before tapping the other hole.
  - Rattle the full box and let them open it to get everything back. Go again until they wander off.
say:
  - Round hole.
  - Flat one.
  - Down it goes!
easier: Offer only the tubes, and hold each halfway into its hole, ready for a push.
harder: Turn the box around after each piece, so the holes change places.
olderChild: Try each piece in the wrong hole with lots of grunting, until the little one shows you how.
keywords: [shape sorting, posting box, mailbox, homemade toy, independent play]
