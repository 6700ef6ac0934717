id: rip-and-scrunch
title: Rip and Scrunch
emoji: 🐳
summary: Crumple paper and stuff it in a bag to fatten up a whale.
description: Paper makes wonderful noises when small hands attack it. All the scrunched pieces go into a flat bag, which grows into a plump, crackly whale.
ageMin: 1
ageMax: 3
durationMin: 10
setupMin: 1
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 4
mess: medium
adult: joins
moments: []
skills: [Hand control, Building]
benefits:
  - Crumpling uses every finger at once.
  - Stuffing shows how something flat can become round and solid.
supplies:
  - materialId: paper
    label: 8 sheets of scrap paper
  - materialId: paper-bag
    label: A small paper bag with no handles
hazards: []
safetyNote: Chewed paper can choke. Stay beside your child, clear small scraps as you go, and put the whale away afterwards.
steps:
  - Sit together on the floor. Start a rip in one sheet, give your child a side to grip, and pull.
  - Crunch your half into a big, loose ball. Let them crumple, flap or bang theirs.
  - Hold the bag open while your child pushes the paper in. Keep going until it is fat.
  - Twist the top shut and fan it out as a tail. Swim the whale over for a crackly pat.
say:
  - Rrrip!
  - Scrunch, scrunch.
  - In it goes!
easier: Crumple the sheets first, so your child only has to grab and drop.
harder: Let your child start each rip alone and scrunch with just one hand.
olderChild: Flatten two pieces into fins, and hold them on while the whale takes its first swim.
keywords: [tearing paper, paper bag craft, crumpling, under the sea, recycling]
