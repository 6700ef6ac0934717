id: paper-airplanes
title: Paper Airplanes
emoji: ✈️
summary: Fold a glider, fly it, and tweak the wings to go farther.
description: A few folds make a paper plane that really crosses the room. One tiny bend changes how it flies, so your child soon becomes the test pilot.
ageMin: 5
ageMax: 7
durationMin: 20
setupMin: 1
difficulty: medium
setting: either
playersMin: 1
playersMax: 5
mess: low
adult: nearby
moments: []
skills: [Building, Experimenting, Throwing and catching]
benefits:
  - Making two wings match shows why careful building matters.
  - Changing one thing between flights is a real experiment.
  - A good launch needs a smooth, level throw.
supplies:
  - materialId: paper
    label: 2 sheets of letter or A4 paper each
hazards: [W-space]
safetyNote: Throw away from faces, and fetch any high landings yourself.
steps:
  - Read out one fold at a time. Your child starts by folding a sheet in half the long way, then opening it.
  - Have them fold both top corners in to the crease, like a roof.
  - Tell them to fold the tip down a thumb's length for a blunt nose. Then they close the plane in half, folds inside.
  - Have them fold each side down as a wing, keeping a body two fingers deep. The wings should spread out level.
  - Clear the pilot to grip it near the nose and throw gently.
  - Suggest curling the back edges up if it dives, or flattening them if it swoops and drops.
  - Let them pick a spot as the airport, and see how few flights it takes to land there.
say:
  - Cleared for takeoff!
  - It turned that time. What shall we change?
easier: Crease the folds first, then open the sheet for your child to refold.
harder: Bend up just one back edge and try to fly around a corner.
olderChild: null
keywords: [paper planes, paper aeroplanes, glider, flying, paper folding]
