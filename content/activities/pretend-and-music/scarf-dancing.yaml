id: scarf-dancing
title: Scarf Dancing
emoji: 🧣
summary: Dance with a scarf as a partner, and copy whatever it does.
description: A scarf can ripple, twirl and sink into a heap. Your child makes it move, then tries the same thing with their own body. It is a very bendy dance teacher.
ageMin: 3
ageMax: 6
durationMin: 10
setupMin: 1
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 4
mess: low
adult: joins
moments: [energy]
skills: [Rhythm and dance, Balance]
benefits:
  - Copying a scarf adds smooth and sharp moves to a child's dancing.
  - Sinking slowly to the floor takes strength and balance.
supplies:
  - materialId: scarf
    label: A bandana, small square scarf or thin dish towel for each dancer
    alternatives: [towel]
hazards: [W-space]
safetyNote: If your scarves are all long, use a dish towel. Pick it up after each landing, so nobody slips.
steps:
  - Hum something slow. Have your child throw the scarf high and watch how it lands.
  - Sink down the same way together, and lie in the same shape.
  - Take turns making it ripple, flick and swirl. Copy each move with your whole body.
  - Scrunch it small, then pull it wide by two corners. Curl up and stretch out just like it.
  - Join the moves into a dance, ending with dancers and scarves landing together.
say:
  - It's teaching you a wiggly one.
  - Can you fall as slowly as that?
easier: Move the scarf yourself while your child copies it.
harder: Fit a turn and a clap between the throw and the catch.
olderChild: Work the scarf like a puppet master, and watch the little one dance whatever you make it do.
keywords: [creative movement, ballet, music and movement, rainy day]
