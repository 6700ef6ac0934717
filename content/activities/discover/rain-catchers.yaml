id: rain-catchers
title: Rain Catchers
emoji: ☔
summary: Take a pan out in the rain to hear it ping and catch the drops.
description: Rain pings on metal, taps on plastic and lands silently on a hand. Your child gets to hear it, collect it and tip it out. On a dry day, make the drops yourself with dripping fingers.
ageMin: 1
ageMax: 4
durationMin: 15
setupMin: 4
difficulty: easy
setting: outdoor
weather: rain
playersMin: 2
playersMax: 4
mess: high
adult: joins
moments: []
skills: [Noticing nature, Using the senses]
benefits:
  - Standing in a shower shows where all that wet comes from.
  - The same drops make different notes, which rewards close listening.
supplies:
  - materialId: pots
    label: A light metal pan
    alternatives: [muffin-tin]
  - materialId: plastic-bowls
    label: A plastic bowl
  - materialId: towel
    label: A towel, left by the door
  - materialId: water
    label: A little water, if there is no rain
    optional: true
hazards: [W-sun, W-water]
steps:
  - Dress for wet weather and go out in steady, mild rain. Hold out your palms together until a drop lands.
  - Turn the pan upside down near your child's ear and listen. Swap to the bowl and hear the change.
  - Flip both over and catch drops. Hunt for fat drips falling from a railing or a bush.
  - Let your child slap the catch and dump it on your feet. Take the pan and bowl inside so they can't refill, and towel off.
say:
  - Ping, ping, ping!
  - Wet nose!
easier: Hold your child in a sheltered doorway and reach the pan out together.
harder: Guess whether more rain falls under a tree or in the open, then test both.
olderChild: Track down the fattest drips, and deliver them by bowl to the little one's pan.
keywords: [rain play, rainy day, weather, wet weather, spring]
