id: barefoot-toe-dip
title: Barefoot Toe Dip
emoji: 🦶
summary: On a warm day, lower your child's bare toes onto tickly grass and bumpy roots.
description: Feet spend most of the day covered up, so the ground is a big surprise. You swoop your child gently down to one surface at a time. Their toes tell you what they think.
ageMin: 1
ageMax: 2
durationMin: 5
setupMin: 1
difficulty: easy
setting: outdoor
weather: warmth
playersMin: 2
playersMax: 3
mess: low
adult: leads
moments: []
skills: [Using the senses, Noticing nature]
benefits:
  - Bare soles pick up cool, damp and prickly all at once.
  - Grass and tree roots become things your child has really met.
supplies: []
hazards: [W-sun, W-nature]
safetyNote: Check each spot with your palm for heat, sharp bits and insects. Lift your child under the armpits.
steps:
  - Find a shady patch of grass near a tree. Bare your child's feet.
  - Hold them around the chest and lower slowly until their toes brush the grass. If the legs curl up, laugh and rise again.
  - Carry them to a smooth path, then a tree root. Stay as long as they press or wiggle.
  - Return to the favorite spot and sit down there. Brush off each foot with a rub.
say:
  - Down, down, dip!
  - Tickly grass!
easier: Sit with your child on your lap and let their heels rest on the ground.
harder: Let them walk from sunny grass into shade and feel it turn cool.
olderChild: Go barefoot too, and show the little one which patch is the most ticklish.
keywords: [barefoot walk, sensory, grass, garden, backyard, park]
