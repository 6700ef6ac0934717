id: secret-handshake
title: Secret Handshake
emoji: 🤝
summary: Build a handshake, move by move, that belongs to just your family.
description: You each add a bump, a wiggle or a sound until it is perfect. After today it is yours for good. It makes goodbyes at the school door a little easier.
ageMin: 4
ageMax: 7
durationMin: 10
setupMin: 0
difficulty: medium
setting: either
playersMin: 2
playersMax: 4
mess: low
adult: joins
moments: [waiting]
skills: [Playing together, Memory]
benefits:
  - A private ritual tells your child that the two of you are a team.
  - Each added move stretches the chain they can hold in mind.
supplies: []
hazards: []
safetyNote: Keep bumps soft and leave out any move that tugs or twists.
steps:
  - Check that nobody is spying, then offer a fist bump as move one.
  - Ask your child for move two. Suggest linked pinkies, an elbow tap or jellyfish fingers if they need ideas.
  - Keep adding until you have four, going back to the start each time.
  - Choose a nonsense word to whisper at the end, and decide what it secretly means.
  - Perform it in slow motion, then at top speed. Agree on when you will use it next.
say:
  - What comes after the elbow?
  - Nobody else in the world knows this.
easier: Keep to two moves and a wink.
harder: Grow it to eight moves, with no talking allowed.
olderChild: null
keywords: [goodbye ritual, school drop off, high five, bonding, hand game]
