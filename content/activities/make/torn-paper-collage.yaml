id: torn-paper-collage
title: Torn Paper Collage
emoji: 🦕
summary: Rip up old magazines and glue the bits on as dinosaur scales.
description: Ripping is half the fun and gluing is the other half. Ragged pieces make the best scales, so wherever they land looks right.
ageMin: 2
ageMax: 5
durationMin: 15
setupMin: 2
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 4
mess: medium
adult: joins
moments: []
skills: [Drawing and creating, Hand control]
benefits:
  - Choosing where each scrap goes makes the picture their own.
  - Tearing gets two hands pulling in opposite directions.
supplies:
  - materialId: newspaper
    label: 3 colorful magazine or junk mail pages
  - materialId: paper
    label: A sheet of paper
  - materialId: glue
    label: Children's washable glue
  - materialId: crayons
    label: A chunky crayon
hazards: []
steps:
  - Draw a big oval with four legs, a long neck and a tail. This dinosaur has lost its scales!
  - Start small rips along the edge of a magazine page. Let your child pull off the strips and tear them shorter.
  - Spread glue over the dinosaur's body, so there is no need to glue each scrap.
  - Have your child pat pieces on until its whole body is covered.
  - Hold the picture up, shake off any loose scales, and let it roar a thank-you.
say:
  - Rrrip! That was a long one.
  - I see a bare patch on the tail.
easier: Tear a pile of palm-sized pieces yourself, ready for patting on.
harder: Hunt for scraps of just two colors and lay them in stripes.
olderChild: Tear pointy triangles for the back spikes, and add a volcano behind.
keywords: [collage, dinosaurs, gluing, mosaic, arts and crafts]
