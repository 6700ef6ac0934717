id: knee-ride-rhyme
title: Knee Ride Rhyme
emoji: 🐎
summary: Give your child three different pony rides on your knees.
description: The ladies trot, the gentlemen gallop and the farmers lurch from side to side. Each rider in this old bouncing rhyme has a rhythm of their own. The last one ends up in a ditch.
ageMin: 1
ageMax: 3
durationMin: 5
setupMin: 0
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 2
mess: low
adult: leads
moments: []
skills: [Rhythm and dance, Singing, Balance]
benefits:
  - Riding three rhythms lets a child feel how they differ.
  - Bouncy nonsense words are fun for a new voice to try.
supplies: []
hazards: []
safetyNote: Hold your child firmly around the ribs, and keep bounces so small that their head stays steady.
steps:
  - Sit on the floor, knees slightly bent, with your child astride. Bob lightly to "This is the way the ladies ride, trit-trot, trit-trot."
  - Roll your knees in a slow wave for "This is the way the gentlemen ride, gallop-a-trot, gallop-a-trot."
  - Sway from side to side for "This is the way the farmers ride, hobbledy-hoy, hobbledy-hoy."
  - Pause, then say "and down into the ditch." Part your knees and lower your rider softly to the floor.
say:
  - Giddy up!
  - Whoa, pony.
  - More riding?
easier: Hug your child to your chest and do only the first ride.
harder: Move your knees without the words and let them guess the rider.
olderChild: Click your tongue for the hooves, matching each ride, and neigh when it is time for the ditch.
keywords: [this is the way the ladies ride, nursery rhyme, lap bounce, horses]
