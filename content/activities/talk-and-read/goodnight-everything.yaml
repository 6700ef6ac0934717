id: goodnight-everything
title: Goodnight, Everything
emoji: 🌙
summary: Carry your child around and wish the things at home goodnight.
description: The fridge is going to sleep, and so is the front door. The same short round each evening teaches everyday words and shows that everyone else is settling down too.
ageMin: 1
ageMax: 3
durationMin: 5
setupMin: 0
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 3
mess: low
adult: leads
moments: [bedtime]
skills: [Talking and listening, Feelings and calming]
benefits:
  - The same names in the same order soon become words your child knows.
  - A gentle goodbye to the day makes stopping easier.
supplies: []
hazards: []
safetyNote: Keep enough light on to see the floor while you carry your child.
steps:
  - Pick your child up and stroll to something familiar. Pat it and say, "Night-night, table."
  - Give them a moment to pat, wave or join in. Add a tiny snore from the table.
  - Visit four more things on the way to where they sleep, lowering your voice at each stop.
  - Save the last goodnight for your child, whispered with their name.
say:
  - Night-night, door.
  - Shh. All asleep.
easier: Stay in one room and visit just three things.
harder: Let your child tell each thing why it must be tired.
olderChild: Tiptoe ahead and do the sleepy voice of each thing saying goodnight back.
keywords: [bedtime routine, night night, wind down, first words]
