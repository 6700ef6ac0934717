id: over-the-sleepy-log
title: Over the Sleepy Log
emoji: 🌲
summary: Lie on the floor and let your child scramble over you.
description: You are a fallen log, and your child has to get to the other side. They get a real workout while you stay flat on the carpet.
ageMin: 1
ageMax: 3
durationMin: 10
setupMin: 0
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 3
mess: low
adult: joins
moments: [lying-down, energy]
skills: [Balance, Playing together]
benefits:
  - Crossing a soft, lumpy body calls for lots of small balance fixes.
  - Close, silly contact helps you read each other's signals.
supplies: []
hazards: [W-space]
safetyNote: Stay awake, and keep a hand ready as your child tips down the far side.
steps:
  - Lie on your back on a carpet, with your child beside your knees.
  - Pat the floor on your other side until they scramble across your legs. Creak like old wood as they go.
  - Call them back over your tummy, where the log is thicker. Give a tiny wobble when they are halfway.
  - Keep patting one side, then the other. At the end, wrap your branches around them.
say:
  - Up and over!
  - Creak, creak.
  - Wobbly log!
easier: Offer just one flat leg to cross.
harder: Bend your knees into an arch, so the route goes over your tummy and back under your legs.
olderChild: Creep over the log's ankles so lightly that it never creaks.
keywords: [tired parent, crawling, floor play, roughhousing, obstacle course]
