id: three-bears-sorting
title: Three Bears Sorting
emoji: 🐻
summary: Give big things to the big bear and tiny things to the tiny one.
description: Goldilocks has mixed up everything in the house. Your child hands back the bowls, spoons and socks by size. The bears complain loudly about any that do not fit.
ageMin: 3
ageMax: 4
durationMin: 15
setupMin: 5
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 3
mess: low
adult: joins
moments: []
skills: [Sorting and patterns, Shapes and measuring, Stories]
benefits:
  - Grouping unlike things by size stretches a child's idea of sorting.
  - Holding two spoons together shows which is longer.
supplies:
  - materialId: stuffed-animals
    label: 3 stuffed animals, big, middle and small
  - materialId: plastic-bowls
    label: 3 plastic bowls of different sizes
  - materialId: spoons
    label: 3 spoons of different sizes
  - materialId: socks
    label: 3 socks of different sizes
hazards: []
safetyNote: Have your child sit to hand things out, so nobody walks around with a spoon in their mouth.
steps:
  - Seat the three animals in a row as the bears. Jumble all their things in front of them.
  - Growl for the biggest bowl in the big bear's voice, and let your child deliver it.
  - Squeak for the smallest, then ask for the middle one. If a size is wrong, have the bear try it and grumble.
  - Work through the spoons, then the socks.
  - Serve pretend porridge once every bear has a full set.
say:
  - This spoon is too tiny for my big mouth!
  - Ahh, this one suits me.
easier: Leave out the middle bear and its things.
harder: Swap two things while your child looks away, and let them fix the mix-up.
olderChild: Play Goldilocks, and tiptoe back to swap one thing when the bears are not looking.
keywords: [goldilocks, size sorting, fairy tale, teddy bears]
