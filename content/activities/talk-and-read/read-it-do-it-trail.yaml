id: read-it-do-it-trail
title: Read It, Do It Trail
emoji: 👣
summary: Follow a path of chalk words, doing whatever each one says.
description: Sound out "hop," and off you hop to the next word. Reading pays off at once, and then your child writes orders for you.
ageMin: 6
ageMax: 7
durationMin: 20
setupMin: 3
difficulty: medium
setting: outdoor
playersMin: 2
playersMax: 5
mess: medium
adult: joins
moments: [energy]
skills: [Sounds and letters, Running and jumping]
benefits:
  - Meeting the same words each lap turns sounding out into knowing.
  - Every word sets off a new way to move.
supplies:
  - materialId: chalk
    label: 2 pieces of chunky chalk
hazards: [W-sun]
safetyNote: Use a dry playground or patio where no cars or cyclists pass.
steps:
  - Chalk six words in a big loop, five strides apart. Try hop, run, jump, flap, stomp and zigzag.
  - Have your child read the first word and travel that way to the second.
  - Let them finish the loop, then count out loud to time a second lap.
  - Sneak an extra word beside two of them, like "fast" or "and yell." Send them around again.
  - Hand over the chalk so they can write three orders. Any spelling you can read counts.
  - Obey their trail exactly, and end on a spot marked "hug."
say:
  - I'm not telling. The ground knows!
  - You really want me to do that?
easier: Keep to three-letter words, with a tiny picture beside each.
harder: Write whole orders, such as "Run to the tree and bark."
olderChild: null
keywords:
  [sight words, phonics, sidewalk chalk, reading game, action words, backyard]
