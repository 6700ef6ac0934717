id: scribble-in-a-box
title: Scribble in a Box
emoji: 🖍️
summary: Sit inside a big box and draw all over its walls.
description: At last, walls that are fine to draw on! A cardboard box never slides away like a page does, and it keeps the coloring in one place.
ageMin: 1
ageMax: 3
durationMin: 10
setupMin: 2
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 2
mess: low
adult: joins
moments: []
skills: [Drawing and creating, Hand control]
benefits:
  - Bangs and scribbles are a child's very first drawings.
  - Working on an upright side strengthens the wrist.
supplies:
  - materialId: large-box
    label: An open box big enough to sit in
  - materialId: crayons
    label: 3 chunky non-toxic crayons
hazards: []
safetyNote: Clear the box of staples and loose bits first. Take away any crayon that snaps.
steps:
  - Fold the flaps down and set the box on the floor. Sit your child inside, and stay beside it to hold it steady.
  - Reach in and drum some loud dots with a crayon. Hand your child another one.
  - Send a slow line around their legs and up one side. Let their crayon chase yours.
  - Collect the crayons, lift your child out, and peer in together at the decorated room.
say:
  - Tap, tap, tap.
  - Round and round!
easier: Lay the box on its side so your child can crawl in and out between marks.
harder: Draw some big circles for your child to turn into faces.
olderChild: Decorate the outside as a cave, and knock to say hello to the little one inside.
keywords: [coloring, scribbling, first drawing, cardboard boxes, mark making]
