id: pointing-taxi
title: Pointing Taxi
emoji: 🚕
summary: Carry your child wherever they point, and name what you find.
description: You are the taxi, and one small finger does the steering. Your child hears the words for exactly the things they were curious about.
ageMin: 1
ageMax: 2
durationMin: 5
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 2
mess: low
adult: joins
moments: []
skills: [Talking and listening, Using the senses]
benefits:
  - Your child finds that a point or a sound gets a message across.
  - Each stop brings something new close enough to see and feel.
supplies: []
hazards: []
safetyNote: Hold your child with both arms, stay on level ground, and stop short of anything hot or sharp.
steps:
  - Settle your child on your hip. Rumble like an engine and ask, "Where to?"
  - Wait for a point, a lean or a long look. Set off that way with a beep.
  - Pull up and name the thing three times, as in "coat, soft coat, your coat." Let them pat anything harmless.
  - Take five or six more trips. Call "Last stop!" and set your passenger down.
say:
  - Where to?
  - The door! Beep, beep.
easier: Stand between two things and drive to whichever your child looks at.
harder: Offer two places by name and wait for a word before you go.
olderChild: Be the tour guide. Walk ahead to each stop and tell the little one what that thing is for.
keywords: [first words, naming things, house tour, fussy toddler, vocabulary]
