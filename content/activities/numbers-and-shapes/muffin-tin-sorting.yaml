id: muffin-tin-sorting
title: Muffin Tin Sorting
emoji: 🧁
summary: Give each sock and block its own hole in a muffin tin.
description: A muffin tin is a row of little beds just asking to be filled. Socks land softly and blocks land with a clang. Then it all tips out for another go.
ageMin: 1
ageMax: 3
durationMin: 10
setupMin: 2
difficulty: easy
setting: indoor
playersMin: 1
playersMax: 2
mess: low
adult: nearby
moments: [cooking]
skills: [Sorting and patterns, Counting, Hand control]
benefits:
  - Handling soft things and hard things leads to sorting by kind.
  - Placing one thing in each hole is the idea behind counting.
supplies:
  - materialId: muffin-tin
    label: A cool, clean muffin tin
  - materialId: socks
    label: 3 adult socks, each rolled into a ball
  - materialId: blocks
    label: 3 large blocks or chunky toys
    alternatives: [toys]
hazards: [W-kitchen]
steps:
  - Put the socks in one row of the tin and the blocks in the next. Set it on the floor in your sight.
  - Let your child empty it, piece by piece or all in one crash.
  - Plop one sock back into a hole, then leave the rest to them. Name each thing as it lands.
  - Count the muffins aloud once all six are in, and order another batch.
say:
  - Soft sock.
  - Clang! A block!
  - All in!
easier: Keep refilling the tin so your child only has to take things out.
harder: Order one batch with only soft muffins, then one with only hard muffins.
olderChild: Pack the tin in a new pattern each time, and rebuild it from memory after the little one empties it.
keywords: [cupcake pan, fill and dump, independent play, bun tray]
