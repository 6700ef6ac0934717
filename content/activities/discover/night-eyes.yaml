id: night-eyes
title: Night Eyes
emoji: 🦉
summary: Guess the colors of socks in the near dark, then check with a flashlight.
description: In a dark room your eyes slowly find the shapes, but the colors stay missing. A red sock looks black until the light clicks on. It makes the dark something to be curious about.
ageMin: 4
ageMax: 7
durationMin: 10
setupMin: 2
difficulty: medium
setting: indoor
playersMin: 2
playersMax: 3
mess: low
adult: joins
moments: [bedtime, lying-down]
skills: [Using the senses, Experimenting]
benefits:
  - Your child feels their own eyes adjust as the room comes back.
  - Checking each guess reveals that color needs light.
supplies:
  - materialId: socks
    label: 5 plain socks in different colors
    alternatives: [clothes]
  - materialId: flashlight
    label: A flashlight
hazards: []
safetyNote: Stay lying down while it is dark, and point the beam away from faces.
steps:
  - Lie down together with the lamp off and the door open a crack. Put your child in charge of the flashlight, switched off.
  - Wait a minute or two like owls. Whisper the name of each thing in the room as it appears.
  - Hold up the mystery things one by one and both guess the color. Lay them in a row on your chest.
  - Let your child light up the row, and see which ones fooled you.
  - Switch off again and notice that your night eyes have gone. Lie quietly until they return.
say:
  - I can see the door handle now.
  - I was so sure that one was blue!
easier: Open the door wider and just pick out the palest one.
harder: Keep one eye covered while the light is on, then compare both eyes in the dark.
olderChild: null
keywords: [torch, night vision, owls, light and dark, science, wind down]
