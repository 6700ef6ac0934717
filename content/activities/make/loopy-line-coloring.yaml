id: loopy-line-coloring
title: Loopy Line Coloring
emoji: ➰
summary: Make your own coloring page from one long, looping line.
description: One wandering line makes dozens of odd little spaces to fill. The page ends up as bright as a patchwork quilt, and no two are alike.
ageMin: 3
ageMax: 7
durationMin: 15
setupMin: 1
difficulty: easy
setting: either
playersMin: 1
playersMax: 4
mess: low
adult: nearby
moments: [cooking, waiting]
skills: [Drawing and creating, Hand control, Focus and self-control]
benefits:
  - Your child designs the page as well as filling it in.
  - Slowing down near an edge fine-tunes crayon control.
  - Finishing one small space at a time helps attention last.
supplies:
  - materialId: paper
    label: A sheet of paper each
  - materialId: crayons
    label: 4 or more crayons
    alternatives: [markers]
hazards: [W-kitchen]
steps:
  - Settle your child at a table where you can see them.
  - Count slowly to five while they draw one big looping line that keeps crossing itself.
  - Have them pick a closed space and fill it with color, then change crayons for the next.
  - Call out a surprise now and then, such as "Spots in the next one!"
  - Turn the finished page all the way around, and name any creature hiding in the loops.
say:
  - You found a tiny space in there.
  - That part looks like a whale to me.
easier: Draw three big overlapping loops for your child to scribble in.
harder: Use only four colors, and never let the same color share an edge.
olderChild: null
keywords: [coloring, colouring in, scribble art, doodle, quiet time, restaurant]
