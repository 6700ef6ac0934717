id: unicorn-riding-school
title: Unicorn Riding School
emoji: 🦄
summary: Listen to the hoofbeats to know when to walk, trot, gallop or fly.
description: Unicorns don't understand words, only rhythms. You clap the hoofbeats and your child's legs have to match. A long whoosh means it is time to fly.
ageMin: 4
ageMax: 6
durationMin: 10
setupMin: 0
difficulty: medium
setting: outdoor
playersMin: 2
playersMax: 6
mess: low
adult: leads
moments: [energy]
skills: [Rhythm and dance, Imagination, Running and jumping]
benefits:
  - Telling an even beat from a lopsided one sharpens the ear for rhythm.
  - Choosing a name and a power makes the character their own.
supplies: []
hazards: [W-sun]
safetyNote: Pick flat, open grass well away from traffic.
steps:
  - Ask your unicorn's name and color, then send them out to circle around you.
  - Clap slowly for a proud walk, one step to each clap. Clap twice as fast for a trot with high knees.
  - Pat "da-dum, da-dum" on your thighs for a gallop. Make a long "whoosh" for flying.
  - Switch between the sounds with no words. Silence means stop and toss your mane.
  - Put all four into a grand parade, then feed your unicorn a pretend rainbow.
say:
  - Prick up your ears, Starlight.
  - You heard the change right away!
easier: Use only walking and flying, and name each as you switch.
harder: Let your child move first while you try to match the hoofbeats, then trade places.
olderChild: Invent a fifth magic step with its own sound, and teach it to the herd.
keywords: [unicorns, horses, ponies, galloping, music and movement]
