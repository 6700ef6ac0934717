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
playersMin: 1
playersMax: 4
mess: low
adult: nearby
moments: [energy]
skills: [Rhythm and dance, Balance]
benefits:
  - Copying a scarf adds smooth and sharp moves to a child's dancing.
  - Sinking slowly to the floor takes strength and balance.
supplies:
  - materialId: scarf
    label: A small, light scarf for each dancer
hazards: [W-space]
steps:
  - Hum something slow. Have your child throw the scarf high and watch how it lands.
  - Ask them to float down the same way, and lie in the same shape.
  - Suggest making it ripple, flick and swirl. After each move, it is their body's turn.
  - Show how to scrunch it in two fists and let it slowly bloom. They curl up and bloom too.
  - Let them join the moves into a dance, ending with dancer and scarf landing together.
say:
  - It's teaching you a wiggly one.
  - Can you fall as slowly as that?
easier: Move the scarf yourself while your child copies it.
harder: Fit a turn and a clap between the throw and the catch.
olderChild: Work the scarf like a puppet master, and watch the little one dance whatever you make it do.
keywords: [creative movement, ballet, music and movement, rainy day]
