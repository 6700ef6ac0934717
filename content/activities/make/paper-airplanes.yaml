id: paper-airplanes
title: Paper Airplanes
emoji: ✈️
summary: Fold a classic dart, fly it, and tweak the wings to go farther.
description: A few folds make a paper plane that really crosses the room. One tiny bend changes how it flies, so your child soon becomes the test pilot.
ageMin: 5
ageMax: 7
durationMin: 20
setupMin: 1
difficulty: medium
setting: either
playersMin: 2
playersMax: 5
mess: low
adult: leads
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
  - Sit beside your child with a sheet each. Fold the long edges together, then open it with the crease pointing at you.
  - Fold both top corners in to the crease, like the roof of a house.
  - Fold each slope of the roof in to the crease, making a long point. Fold the tip down two finger widths to blunt it.
  - Close the plane along the middle crease, with the flaps inside. That folded edge is its belly.
  - Fold one slanted side down to meet the belly, making a wing. Flip the plane over and make the other to match.
  - Lift the wings level, and have your child pinch the belly halfway along and throw. If it dives, curl the back edges up a little.
  - Pick a spot as the airport, and see how few flights it takes to land there.
say:
  - Cleared for takeoff!
  - It turned that time. What should we change?
easier: Crease the folds first, then open the sheet for your child to refold.
harder: Bend up just one back edge and try to fly around a corner.
olderChild: null
keywords: [paper planes, paper aeroplanes, glider, flying, paper folding]
