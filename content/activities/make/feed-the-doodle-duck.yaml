id: feed-the-doodle-duck
title: Feed the Doodle Duck
emoji: 🦆
summary: You draw a duck, and every mark your child makes is its dinner.
description: A dot is a crumb and a scribble is a noodle. The duck gobbles up each one, so even an accidental mark gets a happy answer.
ageMin: 1
ageMax: 3
durationMin: 5
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 2
mess: low
adult: leads
moments: [waiting]
skills: [Drawing and creating, Imagination]
benefits:
  - Getting a reaction encourages your child to make marks on purpose.
  - Calling a dot a crumb is an early bit of make-believe.
supplies:
  - materialId: paper
    label: Any scrap of paper
  - materialId: crayons
    label: A chunky non-toxic crayon
hazards: []
safetyNote: Move drinks and cutlery out of reach first. Take the crayon back if it heads for a mouth.
steps:
  - Sit your child on your lap. Draw a small circle on a big one, add a beak, and give a quiet quack.
  - Tap a dot by the beak and make gobbling noises. Pass the crayon over and hold the paper still.
  - Answer every mark. Peck at the dots with your finger, and slurp up the long lines.
  - Draw a rounder tummy on the duck as it fills up. Finish with a tiny burp.
say:
  - Quack! Yum, yum.
  - More, please!
easier: Hold the crayon together and bounce it on the page.
harder: Have the duck ask for a long noodle or a round pancake.
olderChild: Draw another hungry animal at the edge of the page, and do its munching noises.
keywords: [doodling, scribbling, mark making, restaurant, farm animals]
