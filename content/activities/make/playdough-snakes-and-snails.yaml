id: playdough-snakes-and-snails
title: Playdough Snakes and Snails
emoji: 🐌
summary: Roll a wiggly snake, curl it into a snail, then squash it flat.
description: Rolling, curling and poking are all it takes to make a whole family of creatures. Squashing them is as much fun as making them.
ageMin: 2
ageMax: 5
durationMin: 15
setupMin: 1
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 4
mess: medium
adult: joins
moments: []
skills: [Hand control, Drawing and creating]
benefits:
  - Rolling and pinching give small hand muscles a good workout.
  - One lump turns into many things, so new ideas are easy to try.
supplies:
  - materialId: playdough
    label: A fist-sized lump of store-bought playdough each (wheat-free if needed)
  - materialId: tray
    label: A tray to work on
    optional: true
hazards: []
steps:
  - Squeeze the playdough until it is soft, and give your child a lump to thump.
  - Roll a piece under your flat hand until it grows into a snake. Help your child roll theirs, hissing as you go.
  - Curl one snake up from the tail, leaving the head out. Pinch up two feelers, and it's a snail.
  - Flatten a pancake for the snail's lunch. Have your child poke it full of nibble holes.
  - Squash everything into one ball, and dab it over the table to pick up the crumbs.
say:
  - Your snake is getting longer and longer!
  - Poke, poke. What a hungry snail.
easier: Roll the snakes yourself and let your child pull them apart.
harder: Coil a long snake around and upward to make a little pot.
olderChild: Roll the thinnest snakes you can and lay them out as a maze for the snail.
keywords: [play-doh, play dough, modeling, minibeasts, sensory]
