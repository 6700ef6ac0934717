id: hellos-around-the-world
title: Hellos Around the World
emoji: 🌍
summary: Fly around the room, land somewhere new, and greet each other the local way.
description: People everywhere have a way to show they are glad to meet. Your child learns three with their whole body. Then the flights get shorter and the greetings come thick and fast.
ageMin: 4
ageMax: 7
durationMin: 10
setupMin: 0
difficulty: medium
setting: either
playersMin: 2
playersMax: 8
mess: low
adult: leads
moments: [energy]
skills: [Playing together, Memory]
benefits:
  - Trying other people's greetings builds respect for different ways of doing things.
  - Each place has a word and a move to recall on landing.
supplies: []
hazards: [W-space]
steps:
  - Fly a lap with your child, arms out, and land in Japan. Bow with hands at your sides and say konnichiwa (kon-nee-chee-wah).
  - Take off for India. Press your palms together at your chest and say namaste (nuh-muh-stay).
  - Land next in Hawaii. Stick out your thumb and little finger, give them a waggle, and say aloha.
  - Call the places in any order, and see if they can greet you first. Then let them be the pilot who chooses.
  - Add a greeting from your own family or friends. Fly home last, and say hello the way you two always do.
say:
  - Now landing in India.
  - How do people say hello here?
easier: Fly between two places and do only the movements.
harder: Add Kenya with a handshake and jambo, and Mexico with a wave and hola (oh-lah).
olderChild: null
keywords: [greetings, languages, cultures, countries, airplanes, manners]
