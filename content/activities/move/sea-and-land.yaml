id: sea-and-land
title: Sea and Land
emoji: 🌊
summary: Jump forward for sea and back for land, and don't let the caller trick you.
description: Children across Latin America know this as Mar y Tierra. Once their legs get into a rhythm, you call the same word twice and watch what happens.
ageMin: 4
ageMax: 7
durationMin: 5
setupMin: 0
difficulty: medium
setting: either
playersMin: 2
playersMax: 8
mess: low
adult: leads
moments: [energy, lying-down]
skills: [Running and jumping, Focus and self-control]
benefits:
  - Springing backward as well as forward builds bouncy, controlled legs.
  - Stopping a jump that has nearly begun is tough self-control.
supplies: []
hazards: [W-space]
steps:
  - Point out a line on the floor, such as a seam or the edge of a shadow. Your child stands behind it, on land.
  - Call "sea," and they jump over with both feet. Call "land," and they jump back.
  - Speed up, then repeat a word. If they jump when they should stay, they flap like a fish and carry on.
  - Switch to Spanish when they are ready. Sea is "mar," and land is "tierra," said TYEH-rah.
  - Finish with a lightning round of five calls.
say:
  - Sea, land, sea, sea!
  - Your knees bent, but your feet stayed!
easier: Leave a long gap between calls, and point to where they should be.
harder: Add air, which means jump straight up and come down on the same side.
olderChild: null
keywords: [mar y tierra, river bank, mexico, spanish, listening games]
