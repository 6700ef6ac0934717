id: mud-ball-bullseye
title: Mud Ball Bullseye
emoji: 🎯
summary: Squeeze mud into balls and splat them on a cardboard target.
description: Mud stays exactly where it hits, so every throw leaves its own score mark. Wear old clothes and expect to need a good scrub.
ageMin: 3
ageMax: 7
durationMin: 25
setupMin: 5
difficulty: easy
setting: outdoor
playersMin: 2
playersMax: 4
mess: high
adult: joins
moments: []
skills: [Throwing and catching, Using the senses]
benefits:
  - Seeing each splat shows a thrower how to fix the next one.
  - Fingers learn the feel of mud that is too wet, too dry and just right.
supplies:
  - materialId: soil
    label: 10 handfuls of clean soil, with hard bits picked out
  - materialId: water
    label: About 500 ml (2 cups) of water
  - materialId: large-box
    label: A big box you can throw away
hazards: [W-sun]
safetyNote: Use ground that pets have not fouled, and keep everyone behind the thrower.
steps:
  - Heap the soil on the ground. Pour in water bit by bit while your child squishes, until the mud holds a shape.
  - Roll a dozen balls the size of their fist.
  - Stand the box against a tree or fence. Have your child smear a big mud ring on it, with a dot inside.
  - Throw from three big steps back. Point at the dot with one hand, step forward and hurl with the other.
  - Scrape off the splats and reuse them until the dot has vanished. Then go and wash up.
say:
  - Splat! Just above the middle.
  - Point, step, throw.
easier: Flatten the box on the ground and slam the mud straight down.
harder: Make three small rings and call out which one you will hit.
olderChild: null
keywords: [messy play, mud play, target practice, backyard]
