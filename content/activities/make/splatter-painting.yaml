id: splatter-painting
title: Splatter Painting
emoji: 💥
summary: Flick paint over leaves, then lift them to find their shapes.
description: Outdoors, flinging paint is allowed. The wilder the spatters, the clearer the clean shapes hiding underneath.
ageMin: 3
ageMax: 7
durationMin: 20
setupMin: 5
difficulty: easy
setting: outdoor
playersMin: 1
playersMax: 3
mess: high
adult: nearby
moments: []
skills: [Drawing and creating, Hand control]
benefits:
  - Your child discovers that bare spaces can make the picture.
  - A good flick comes from a quick, controlled wrist.
supplies:
  - materialId: paint
    label: 3 colors of non-toxic washable paint, thinned until it drips
  - materialId: paintbrush
    label: A brush each
  - materialId: large-box
    label: A big box opened flat, or several small ones
    alternatives: [small-boxes]
  - materialId: leaves
    label: 6 large, flat fallen leaves
hazards: [W-sun]
safetyNote: Keep all painters on the same side, flicking downward.
steps:
  - Dress for a mess. Lay the cardboard on grass, five big steps from anything you want to stay clean.
  - Have your child arrange the leaves on it and pat them flat.
  - Hold a loaded brush down by your knees and give it one short shake. Keeping it low keeps the spots off faces.
  - Let them flick, drip and dribble until there are spots all around every leaf.
  - Have them lift each leaf by its stem to uncover the shape. Let the picture dry where it lies.
say:
  - That one went splat!
  - What happens if you drip from higher up?
easier: Kneel close and dab around the edges with the brush.
harder: Shift the leaves between colors to make overlapping ghost shapes.
olderChild: null
keywords: [flick painting, action painting, stencils, backyard, messy play]
