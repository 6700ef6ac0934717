id: blanket-fort
title: Blanket Fort
emoji: ⛺
summary: Turn a table and a sheet into a hideout to crawl inside.
description: One sheet turns the same old room into a secret den. Your child helps raise the roof, furnishes the inside and decides who may visit.
ageMin: 2
ageMax: 7
durationMin: 20
setupMin: 2
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 4
mess: medium
adult: joins
moments: []
skills: [Building, Problem solving, Imagination]
benefits:
  - Making a space big enough to get into is building at full scale.
  - A wall that is too short gives you a real puzzle to fix together.
  - A hideout of their own invites all sorts of pretending.
supplies:
  - materialId: bed-sheet
    label: A large, light sheet or thin blanket
    alternatives: [blanket]
  - materialId: cushions
    label: 4 or 5 cushions
  - materialId: flashlight
    label: A flashlight
    optional: true
hazards: [W-space]
safetyNote: Put nothing on top, since a tug on the sheet would bring it down. Build away from lamps and heaters.
steps:
  - Take everything off a sturdy table with four fixed legs, and clear the floor beneath it.
  - Give your child one corner of the sheet and float it over the top together.
  - Slide it until the walls hang just to the floor, leaving one end open as a door. Plug any gaps with cushions.
  - Have your child drag in the other cushions and arrange the room. Knock, and ask if you may come in for a chat.
  - Crawl out when you are done. Once everyone is clear, lift the roof straight up and off.
say:
  - Knock, knock. Is anybody home?
  - You made it so cozy in here.
easier: Put the roof on yourself, and leave two sides open to let the light in.
harder: Let your child divide the inside into rooms with cushions, and choose a password.
olderChild: null
keywords:
  [make a den, den building, pillow fort, indoor tent, cubby house, rainy day]
