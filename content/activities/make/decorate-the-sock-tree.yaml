id: decorate-the-sock-tree
title: Decorate the Sock Tree
emoji: 🌳
summary: Lie back with your hands up while your child hangs socks on your branches.
description: You are a bare tree, and socks are the decorations. Your child drapes them on and plucks them off, until a gust of wind shakes everything down.
ageMin: 1
ageMax: 3
durationMin: 5
setupMin: 1
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 3
mess: low
adult: joins
moments: [lying-down]
skills: [Hand control, Playing together]
benefits:
  - Draping something floppy takes aim and a well-timed release.
  - Waiting for the wind becomes a joke you both share.
supplies:
  - materialId: socks
    label: 8 clean adult ankle socks
    alternatives: [washcloth]
hazards: []
safetyNote: Play on the floor, and stop if you feel yourself dozing off.
steps:
  - Lie on your back with the socks beside you. Rest your elbows on the floor and spread your fingers like branches.
  - Drape a sock over one hand and wave it near your child. Let them pluck it off.
  - Offer a bare branch for them to decorate. Socks that land on your tummy count too.
  - Say "Whoosh!" and sway until they all tumble. After a few rounds, let the wind blow them into one pile.
say:
  - Sock on!
  - Here comes the wind!
easier: Load both hands yourself and let your child do all the picking.
harder: Ask for one on every branch, including each of your feet.
olderChild: Dress the tricky thumb branches, then be the wind and blow until the tree shakes.
keywords: [fine motor, laundry, resting, tired parent, rainy day]
