id: potato-printing
title: Potato Printing
emoji: 🥔
summary: Dip half a potato in paint and stamp a page full of shapes.
description: A potato stamp fills a small fist and lands with a satisfying thud. Cover a whole sheet and you have homemade gift wrap.
ageMin: 2
ageMax: 6
durationMin: 20
setupMin: 5
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 4
mess: high
adult: joins
moments: []
skills: [Drawing and creating, Hand control, Sorting and patterns]
benefits:
  - A few plain shapes combine into pictures your child invents.
  - Lifting a stamp without sliding it takes a steady hand.
  - Printing in rows is an easy way into patterns.
supplies:
  - materialId: vegetables
    label: 2 large potatoes
  - materialId: paint
    label: 2 colors of non-toxic washable paint
  - materialId: tray
    label: A tray for the paint
    alternatives: [paper-plates]
  - materialId: paper
    label: 4 sheets of paper
hazards: []
safetyNote: Do all the cutting before your child joins you, and throw the trimmings away. Raw potato can choke, so stay within reach.
steps:
  - Halve the potatoes yourself, and trim one flat face into a triangle. Spread two thin patches of paint on the tray.
  - Show your child how to dip, press and lift. Give them a potato of their own.
  - Stamp until the print grows faint, then dip again. A row of ovals makes a fine caterpillar.
  - Start a fresh sheet and take turns stamping until it is covered.
  - Lay the prints flat to dry and throw out the painty potatoes.
say:
  - Dip, press, lift!
  - That one came out pale and speckled.
easier: Load the stamp for your child and let them thump it anywhere.
harder: Print a border that repeats, such as oval, oval, triangle.
olderChild: Turn the little one's ovals into fish by stamping a triangle tail on each.
keywords:
  [potato stamps, vegetable printing, stamping, wrapping paper, messy play]
