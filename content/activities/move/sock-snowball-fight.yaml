id: sock-snowball-fight
title: Sock Snowball Fight
emoji: ❄️
summary: Fling every snowball off your side of the room while more come flying back.
description: You each try to keep your own half clear of snow, which is quite impossible. One minute leaves everyone out of breath.
ageMin: 3
ageMax: 7
durationMin: 10
setupMin: 2
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 6
mess: low
adult: joins
moments: [energy]
skills: [Throwing and catching, Running and jumping]
benefits:
  - Dozens of throws in a row loosen up an overhand action.
  - Darting, bending and dodging get the heart pumping.
supplies:
  - materialId: socks
    label: 12 socks, each tucked into a ball
  - materialId: blanket
    label: A blanket, rolled up long
    alternatives: [towel, cushions]
hazards: [W-space]
safetyNote: Aim below the shoulders, and move lamps and drinks out of range.
steps:
  - Lay a low wall across the middle of the room with the blanket. Scatter six snowballs on each side.
  - Take one side each and shout "blizzard!" Throw snow over the wall, one ball at a time, as fast as you can.
  - Shiver and howl whenever one hits you. After about a minute, count down from five and stop.
  - See how deep the snow is on each side, catch your breath and trade places.
  - Finish with a thaw, melting slowly to the floor.
say:
  - Blizzard!
  - Hey, I just cleared that corner!
easier: Stay seated on your side, so you can only reach a few.
harder: Make a player stand frozen for three counts if their throw is caught.
olderChild: null
keywords: [indoor snowballs, winter, dodgeball, rainy day, christmas]
