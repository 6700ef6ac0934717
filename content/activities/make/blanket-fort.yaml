id: blanket-fort
title: Blanket Fort
emoji: ⛺
summary: Turn four chairs and a sheet into a hideout to crawl inside.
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
  - A sagging roof gives you a real puzzle to fix together.
  - A hideout of their own invites all sorts of pretending.
supplies:
  - materialId: chairs
    label: 4 steady dining chairs
  - materialId: bed-sheet
    label: A large, light sheet or thin blanket
    alternatives: [blanket]
  - materialId: cushions
    label: 4 or 5 cushions
  - materialId: flashlight
    label: A flashlight
    optional: true
hazards: [W-space]
safetyNote: Keep feet off the chairs and put nothing on the roof. Leave one end open, and build away from lamps and heaters.
steps:
  - Set the chairs in two rows, one big step apart, with their backs facing the gap.
  - Give your child one corner of the sheet and float it over the top together.
  - Spread its edges over the seats, with a cushion on each side to hold them. If the roof droops, move the rows closer.
  - Have your child drag in the other cushions and arrange the room. Knock, and ask if you may come in for a chat.
  - Crawl out when you are done. Once everyone is clear, lift the roof straight up and off.
say:
  - Knock, knock. Is anybody home?
  - You made it so cozy in here.
easier: Drape the sheet over a bare table for an instant roof.
harder: Let your child design a second room with a tunnel and a password.
olderChild: null
keywords:
  [make a den, den building, pillow fort, indoor tent, cubby house, rainy day]
