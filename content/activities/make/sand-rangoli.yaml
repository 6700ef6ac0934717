id: sand-rangoli
title: Sand Rangoli
emoji: 🌼
summary: Trickle sand from your fist to outline a bright welcome design.
description: In India, families make rangoli on the ground to welcome guests, especially at Diwali. This one is colored with chalk and edged with thin streams of sand.
ageMin: 5
ageMax: 7
durationMin: 30
setupMin: 2
difficulty: medium
setting: outdoor
playersMin: 1
playersMax: 4
mess: medium
adult: nearby
moments: []
skills: [Hand control, Drawing and creating]
benefits:
  - Letting out a thin stream means loosening a fist just a little.
  - Growing a design from the center is a new way to plan a picture.
supplies:
  - materialId: chalk
    label: 3 colors of chunky chalk
  - materialId: sand
    label: 2 cups of dry sand
  - materialId: plastic-bowls
    label: A plastic bowl
  - materialId: leaves
    label: A dozen fallen leaves
    optional: true
hazards: [W-sun]
safetyNote: Pick a still day and a paved spot away from cars. Sweep up later, since loose sand is slippery.
steps:
  - Have your child chalk around the upturned bowl on the ground. Then put the sand in the bowl.
  - Let them draw big petal shapes around that circle and color each one thickly.
  - Show how to hold a fistful of sand low down and let it trickle out by the little finger.
  - Have them follow every line with sand, starting in the middle so nothing gets smudged.
  - Add an outer ring of tiny sand hills or leaves. A fingertip pressed in each hill turns it into a ring.
  - Walk up as the first guest, and let your child welcome you.
say:
  - Your hand is like a slow sand timer.
  - Who would you like to welcome?
easier: Draw the outline yourself and let your child sprinkle inside the shapes.
harder: Rub chalk through small heaps of sand to tint it before trickling.
olderChild: null
keywords: [rangoli, diwali, india, sand art, mandala, backyard]
