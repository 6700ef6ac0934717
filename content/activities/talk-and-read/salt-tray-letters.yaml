id: salt-tray-letters
title: Salt Tray Letters
emoji: ✍️
summary: Trace a letter in salt, then shake the tray to make it vanish.
description: A fingertip leaves a clear, dark trail, and one jiggle wipes it away. With nothing to cross out, writing feels easy to try.
ageMin: 4
ageMax: 6
durationMin: 10
setupMin: 2
difficulty: medium
setting: indoor
playersMin: 2
playersMax: 3
mess: medium
adult: joins
moments: []
skills: [Sounds and letters, Hand control]
benefits:
  - Saying a sound while tracing links it to a shape.
  - The finger learns each stroke before it has to manage a pen.
supplies:
  - materialId: salt
    label: Half a cup of salt or clean, dry sand
    alternatives: [sand]
  - materialId: tray
    label: A small, dark tray with a rim
hazards: []
safetyNote: Swallowing salt can make a child very sick. Stay at the table, and keep it away from younger children and cuts.
steps:
  - Pour in just enough to hide the bottom of the tray.
  - Let your child draw zigzags and circles. Show how a small sideways shake erases them.
  - Write the first letter of their name, talking through the moves. For L, say "Down, and across."
  - Have them run a finger along your track, shake it away, and make it again alone.
  - Try three more letters, making each one's sound as it appears.
  - Let them draw one for you to copy, then tip everything into the trash.
say:
  - S curls like a snake. Ssss.
  - Shake, shake. Where did it go?
easier: Keep to straight-line letters like T, L and H.
harder: Write a short word, then smooth out one letter and change it.
olderChild: Write a letter very slowly, and see how soon the little one can copy it beside yours.
keywords:
  [sensory writing, sand tray, handwriting, alphabet, phonics, mark making]
