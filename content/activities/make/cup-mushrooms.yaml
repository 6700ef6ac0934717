id: cup-mushrooms
title: Cup Mushrooms
emoji: 🍄
summary: Pop cups on top of cardboard tubes to grow a patch of toadstools.
description: A tube is the stalk and a cup is the cap. Two pieces are just enough for a new builder to pull apart and fit together again.
ageMin: 1
ageMax: 3
durationMin: 10
setupMin: 1
difficulty: medium
setting: indoor
playersMin: 1
playersMax: 2
mess: low
adult: nearby
moments: [cooking]
skills: [Building, Hand control]
benefits:
  - Taking a thing apart shows your child how it was put together.
  - Turning a cup upside down over a stalk takes a clever twist of the wrist.
supplies:
  - materialId: cardboard-tubes
    label: 4 toilet paper tubes
  - materialId: plastic-cups
    label: 4 short, light plastic cups
  - materialId: muffin-tin
    label: A muffin tin to steady the stalks
    optional: true
hazards: [W-kitchen]
safetyNote: Swap out any tube that gets chewed or soggy.
steps:
  - Stand the tubes on a hard floor, or in the muffin tin. Drop an upside-down cup over each.
  - Lift one cap and plop it back while your child watches. Then let them pick the whole patch.
  - Stand the stalks up again as you pass, and let your child try putting caps on. A tube dropped into a cup counts too.
  - Call "Harvest time!" and have them bring or roll you the cups.
say:
  - Hat off!
  - Hat on. Plop!
easier: Rebuild the patch yourself, so your child only lifts and topples.
harder: Balance a second stalk and cap on top of the first.
olderChild: Replant each one the little one picks, and see if you can grow them in a circle.
keywords:
  [toadstools, stacking cups, toilet rolls, busy toddler, independent play]
exceptions:
  - word: mushroom
    reason: The mushrooms are cups on cardboard tubes.
  - word: toadstool
    reason: Another name for the same cups on tubes.
