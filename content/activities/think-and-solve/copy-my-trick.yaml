id: copy-my-trick
title: Copy My Trick
emoji: 🙌
summary: Teach one funny move, wait a minute, then see if its sound brings it back.
description: You pat your head and say bip. Later you only say bip, and a small hand floats up. It shows how much your child remembers before they can tell you.
ageMin: 1
ageMax: 2
durationMin: 5
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 4
mess: low
adult: leads
moments: [waiting]
skills: [Memory, Playing together]
benefits:
  - Doing a move after a gap means your child has stored it and found it again.
  - A private joke between you feels like belonging.
supplies: []
hazards: []
safetyNote: At a table, slide drinks and dishes beyond the reach of waving arms.
steps:
  - Catch your child's eye. Pat the top of your head and say bip, three times over.
  - Leave a long pause. Treat any move toward their own head, or yours, as a triumph.
  - Look at something else together for a minute. Then say bip with your hands still, and see what they do.
  - Show it again if they look blank. Round off by copying one of their moves and giving it a sound too.
say:
  - Bip, bip!
  - Your turn.
  - You remembered!
easier: Choose a move they already make, such as clapping or waving.
harder: Teach a tummy pat that goes bom, and mix up the two sounds.
olderChild: Invent the next trick and its noise, and teach it to everyone.
keywords: [imitation, copycat, restaurant, high chair, baby games]
