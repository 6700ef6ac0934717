id: lego-building-orders
title: Lego Building Orders
emoji: 🏗️
summary: Phone in silly orders for your child to build from bricks.
description: A heap of bricks gets exciting again when a customer needs something. You place the orders from wherever you are, and each one comes with a twist.
ageMin: 4
ageMax: 7
durationMin: 25
setupMin: 1
difficulty: medium
setting: indoor
playersMin: 1
playersMax: 4
mess: low
adult: nearby
moments: []
skills: [Building, Problem solving]
benefits:
  - Overlapping the bricks shows what makes a wall strong.
  - Changing a finished model means thinking of a second way.
supplies:
  - materialId: building-bricks
    label: About 50 small building bricks
    alternatives: [blocks]
  - materialId: towel
    label: A big towel to catch the pieces
    optional: true
hazards: []
steps:
  - Dump out the bricks and declare the workshop open.
  - Call on a pretend phone. Say, "This is Giraffe, and I need a very tall house."
  - Let your child build it their way, then show you how it works.
  - Call back with a twist, such as "My cousin Mouse is moving in and needs a tiny door."
  - Order two more things. Try a boat for a cat, or a throne for a frog.
  - Pay with a high five, put the best model on display, and scoop up the spare bricks.
say:
  - Ring, ring! I have an urgent order.
  - Tell me what this part does.
easier: Order simple things, like a long snake or a red wall.
harder: Allow exactly twelve bricks for each order.
olderChild: null
keywords: [lego challenge, legos, duplo, construction, engineering, rainy day]
