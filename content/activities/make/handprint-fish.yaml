id: handprint-fish
title: Handprint Fish
emoji: 🐠
summary: Print a small hand, turn it sideways, and find a fish.
description: A tickly brush, a firm press and a big reveal make handprints a game. The palm becomes a fish's body and the fingers become its tail.
ageMin: 1
ageMax: 4
durationMin: 10
setupMin: 2
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 4
mess: high
adult: leads
moments: []
skills: [Drawing and creating, Hand control]
benefits:
  - Your child sees a shape from their own body become a picture.
  - Pressing flat and lifting off helps fingers spread wide.
supplies:
  - materialId: paint
    label: 2 colors of non-toxic washable paint, one light and one dark
  - materialId: paintbrush
    label: A chunky brush
  - materialId: paper
    label: 2 sheets of paper
    alternatives: [paper-plates]
  - materialId: washcloth
    label: A damp washcloth, close by
hazards: []
safetyNote: Wipe the painted hand before you let go of it, and keep the paint out of reach.
steps:
  - Sit your child on your lap, with paper on the table. Tickle the light paint over one palm and its fingers.
  - Press the hand down gently for a count of three. Make a few more prints, keeping it in yours the whole time.
  - Wipe the hand clean and turn the page sideways. Dab a dark eye and a smile on each palm print.
  - Add your own handprint as the big fish. Wiggle the page so the whole family swims off to dry.
say:
  - Tickle, tickle. Press!
  - Your hand!
easier: Print a foot if your child's hand stays in a fist, and wipe it before they stand.
harder: Let your child paint their own palm in stripes and add fingertip bubbles.
olderChild: Print your hand with the fingers pointing down to make a jellyfish for the same sea.
keywords:
  [handprints, hand printing, footprints, keepsake, under the sea, messy play]
