id: pick-up-sticks
title: Pick-Up Sticks
emoji: 🥢
summary: Ease one piece at a time out of a tangled heap without stirring the rest.
description: A fistful of straws or pencils makes a fine set for this old game, also called mikado. The room goes silent as the easy ones run out.
ageMin: 5
ageMax: 7
durationMin: 10
setupMin: 1
difficulty: medium
setting: indoor
playersMin: 1
playersMax: 4
mess: low
adult: nearby
moments: []
skills: [Focus and self-control, Hand control]
benefits:
  - Studying the heap before touching it rewards patience.
  - Slow, tiny movements train the fingers used for writing.
supplies:
  - materialId: paper-straws
    label: About 15 paper straws, or blunt pencils
    alternatives: [pencil]
hazards: []
safetyNote: Stay seated, with faces back from the heap and nothing in mouths.
steps:
  - Sit on a carpet. Have your child hold the bundle upright on the floor, give it a twist and let go.
  - Ask them to take one piece without moving any of the others. Loose ones and top ones are the best bet.
  - Show a trick for tight spots. Press one end down, or slide a piece you have already freed underneath.
  - Drop a piece back on the heap if it causes a wiggle. In a group, the next player goes.
  - Keep on until the floor is clear, and try for fewer wiggles next time.
say:
  - Which one has nothing on top?
  - I held my breath for that one.
easier: Use eight pieces, and overlook small trembles.
harder: Use only the hand they do not draw with.
olderChild: null
keywords: [mikado, jackstraws, steady hands, quiet time, independent play]
