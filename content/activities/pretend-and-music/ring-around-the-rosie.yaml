id: ring-around-the-rosie
title: Ring Around the Rosie
emoji: 🌹
summary: Circle, sing and all fall down, then spring up for more.
description: The whole song is a wait for the last word. Toddlers love seeing a grown-up land on the floor. A second verse gets everyone back on their feet.
ageMin: 1
ageMax: 4
durationMin: 5
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 8
mess: low
adult: joins
moments: [energy]
skills: [Singing, Rhythm and dance, Balance]
benefits:
  - Waiting for one word keeps a child listening to the whole song.
  - Stepping around to a tune is a first circle dance.
supplies: []
hazards: [W-space]
safetyNote: Nobody holds hands, because a tug in the fall can hurt a small elbow. Let your child get up by themselves.
steps:
  - Circle slowly with your child on carpet or grass, clapping instead of holding hands. If they are not walking yet, sit and sway together.
  - Sing, "Ring around the rosie, a pocket full of posies. Ashes, ashes, we all fall down," and sink to the ground.
  - Pat the ground and chant, "The cows are in the meadow, eating buttercups. Thunder, lightning, we all stand up!"
  - Circle the other way, on tiptoe or stomping. After the last fall, stay down and snore.
say:
  - We all fall...
  - Down!
  - Up again!
easier: Stay seated with your child on your lap, and lean back together for the fall.
harder: Sing "we all fall... doughnut" and see who can stay standing until the real word.
olderChild: Lead the singing, and stretch out the pause so nobody knows when to fall.
keywords: [ring a ring o roses, nursery rhyme, circle game, action song]
