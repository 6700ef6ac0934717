id: shake-a-painting
title: Shake a Painting
emoji: 🎆
summary: Shut paint and a block in a container, shake hard, and open up a picture.
description: The block does the painting while your child makes a racket. It suits children who dislike gooey hands, and the result is always a surprise.
ageMin: 1
ageMax: 3
durationMin: 10
setupMin: 2
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 3
mess: medium
adult: leads
moments: []
skills: [Drawing and creating, Experimenting]
benefits:
  - Your child makes real art before they can steer a brush.
  - Peeking between shakes links what they did to what changed.
supplies:
  - materialId: food-containers
    label: A roomy food container with a tight lid, clear if you have one
  - materialId: paper
    label: 2 pieces of paper, folded to fit inside
  - materialId: paint
    label: Half a teaspoon each of 2 non-toxic washable paints
  - materialId: blocks
    label: A large, washable block
hazards: []
steps:
  - Lay paper in the container and dot on both colors. Let your child drop in the block, then press the lid on firmly.
  - Give it one loud shake and pass it over. Shaking, rolling and banging all work.
  - Open it for a peek, holding it out of reach. Close it again if the picture needs more rattling.
  - Lift out the paper with a big "Ta-da!" Make a second one, and wash the block before your child gets it back.
say:
  - Shake, shake, shake!
  - You made that!
easier: Tumble the container back and forth across the floor between you.
harder: Tilt the container slowly and try to slide the block into all four corners.
olderChild: Pick the colors and chant a shaking beat for the little one, first slow and then fast.
keywords:
  [shaker art, process art, clean hands painting, noisy play, arts and crafts]
