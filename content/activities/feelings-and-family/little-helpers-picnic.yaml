id: little-helpers-picnic
title: Little Helper's Picnic
emoji: 🧺
summary: Pack, carry and share a picnic, with a real job for your child at every stage.
description: An everyday snack becomes an event when you eat it on the grass. Your child packs it, flattens the blanket and serves you. The time covers the trip, the meal and a lazy play.
ageMin: 1
ageMax: 5
durationMin: 60
setupMin: 5
long: outing
difficulty: easy
setting: outdoor
playersMin: 2
playersMax: 6
mess: medium
adult: leads
moments: []
skills: [Playing together, Helping and self-care]
benefits:
  - A meal at the same height puts the whole family face to face.
  - Packing and clearing show your child that their help counts.
supplies:
  - materialId: blanket
    label: A blanket or other big cloth to sit on
    alternatives: [towel, bed-sheet]
  - materialId: yogurt
    label: A small, cold yogurt each, dairy or dairy-free
  - materialId: spoons
    label: A spoon each
  - materialId: paper-bag
    label: A paper bag, to carry it in
hazards: [W-road, W-sun, W-eat]
safetyNote: Settle well away from traffic and water, and check the grass for litter.
steps:
  - Hold the paper bag open and let your child drop the yogurts in. Travel to a shady patch of grass close by.
  - Billow your cloth up high and let it settle. Have your child pat down every bump.
  - Sit and hold out your hand to be served. Put the lids away, then clink spoons and say "cheers" before you eat.
  - Collect the spoons, then explore for half an hour. Pack up together, and give the cloth a mighty shake before heading home.
say:
  - In it goes.
  - For me? Thank you!
easier: Hold the picnic a few steps from your own door.
harder: Let your child choose the spot and check that everyone gets a share.
olderChild: Be the host, show the little one to their seat, and make a toast to the family.
keywords: [picnic, teddy bears picnic, day out, park, snack, summer]
