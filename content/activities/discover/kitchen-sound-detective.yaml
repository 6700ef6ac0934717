id: kitchen-sound-detective
title: Kitchen Sound Detective
emoji: 🕵️
summary: With their back turned, your child works out what you are doing by ear.
description: Making dinner is full of clues, from the thud of the fridge to the rattle of a drawer. You carry on as usual while the detective listens. The last mystery is what is for dinner.
ageMin: 3
ageMax: 7
durationMin: 10
setupMin: 0
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 4
mess: low
adult: joins
moments: [cooking]
skills: [Using the senses, Problem solving]
benefits:
  - Telling a scrape from a stir makes ears pay attention to detail.
  - Adding up sounds and smells to name a meal is reasoning from clues.
supplies: []
hazards: [W-kitchen]
steps:
  - Seat your detective on the floor at the edge of the kitchen, facing away from you.
  - Announce clue number one, then do your next job a bit loudly. Open the fridge, shake a package or stir.
  - Repeat the sound until they guess. Allow a quick look after three tries.
  - Slip in a trick now and then, like a cluck or a meow.
  - Ask them to sniff the air and name the meal. Declare the case solved, however close they get.
say:
  - Here comes a very sneaky one.
  - Detective, what did I just open?
easier: Offer two choices, such as the fridge or the drawer.
harder: Make three sounds in a row and ask for all of them in order.
olderChild: null
keywords: [guess the sound, listening game, five senses, making dinner, smell]
