id: paper-weaving
title: Paper Weaving
emoji: 🧶
summary: Weave strips over and under to make a checkered place mat.
description: Loose strips lock together as if by magic, and a checkerboard appears. Your child can eat their next meal on something they wove.
ageMin: 5
ageMax: 7
durationMin: 35
setupMin: 2
difficulty: hard
setting: indoor
playersMin: 2
playersMax: 4
mess: medium
adult: joins
moments: []
skills: [Hand control, Sorting and patterns]
benefits:
  - Lifting one band while feeding a strip keeps both hands busy.
  - Over and under is a pattern your child can feel and check.
supplies:
  - materialId: paper
    label: 2 sheets each, in different colors or torn from a magazine
    alternatives: [newspaper]
  - materialId: scissors
    label: Blunt children's scissors
  - materialId: glue
    label: Children's glue
    alternatives: [tape]
  - materialId: crayons
    label: A few crayons
hazards: []
steps:
  - Fold one sheet so its short edges meet. Draw five evenly spaced lines from the fold toward those edges, stopping two finger widths short.
  - Have your child cut each line, starting at the fold, then open the sheet flat. This is the loom.
  - Decorate the other sheet with zigzags, then cut it the short way into strips two fingers wide.
  - Weave one strip across the slits, going over, under, over. Slide it to one end of the loom.
  - Start the next strip the opposite way, going under first. Keep swapping until no more fit.
  - Fasten down the loose ends, and lay the mat at your child's place.
say:
  - It dives under and comes up for air.
  - How did the last row start?
easier: Make only three slits, and lift each band for your child.
harder: Cut wavy slits in the loom, so the squares seem to ripple.
olderChild: null
keywords: [weaving, placemat, loom, over and under, paper craft]
