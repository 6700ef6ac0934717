id: rock-painting
title: Rock Painting
emoji: 🐞
summary: Hunt for stones, then paint them into a family of pet bugs.
description: One stone looks like a ladybug and another like a bee. The hunt, two coats of paint and the drying time make an easygoing afternoon.
ageMin: 4
ageMax: 7
durationMin: 75
setupMin: 3
long: project
difficulty: medium
setting: outdoor
playersMin: 1
playersMax: 5
mess: high
adult: nearby
moments: []
skills: [Drawing and creating, Hand control, Focus and self-control]
benefits:
  - Your child lets the shape of a stone suggest what to paint.
  - Dotting a small, curved surface needs a light touch.
  - Waiting for a coat to dry pays off in crisp spots.
supplies:
  - materialId: stones
    label: 4 smooth, palm-sized stones
  - materialId: paint
    label: 3 or 4 colors of non-toxic washable paint
  - materialId: paintbrush
    label: A brush each
  - materialId: newspaper
    label: A few sheets of newspaper
    alternatives: [paper]
hazards: [W-sun]
safetyNote: Keep the stone hunt within your sight, far from traffic and open water.
steps:
  - Let your child hunt for four dry stones where collecting is allowed. Rub off the dirt with crumpled newspaper.
  - Set them on a clean sheet. Have your child paint the top of each in one thin, solid color.
  - Give them about 25 minutes to dry. Meanwhile, your child can scout out a good home for each bug.
  - Add stripes with the bristles, then dip the handle end to dot on spots and eyes.
  - Let them dry again while you think up names.
  - Move the pets into their homes. Pick sheltered places, since rain will wash them plain.
say:
  - That long one could be a caterpillar.
  - Is it still shiny, or is it dry?
easier: Use one big stone and add the spots with a fingertip.
harder: Paint several stones that line up into one long dragon.
olderChild: null
keywords:
  [pet rocks, painted pebbles, stone painting, ladybird, minibeasts, backyard]
