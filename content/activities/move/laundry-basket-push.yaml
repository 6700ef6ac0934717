id: laundry-basket-push
title: Laundry Basket Push
emoji: 🧺
summary: Load a basket and let your child shove the delivery across the room.
description: Toddlers love to move things nearly as big as they are. They push from feet or knees while you steady the front. Every lap adds to the load.
ageMin: 1
ageMax: 3
durationMin: 10
setupMin: 1
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 3
mess: low
adult: joins
moments: [energy]
skills: [Balance, Helping and self-care]
benefits:
  - Leaning into a load makes legs strong and steps steady.
  - Hauling real laundry feels like a grown-up job.
supplies:
  - materialId: laundry-basket
    label: A low, wide laundry basket
    alternatives: [large-box]
  - materialId: towel
    label: 4 to 6 folded bath towels
hazards: [W-space]
safetyNote: Keep hold of the rim whenever your child leans on it, so it cannot tip or shoot away.
steps:
  - Put half the towels in the basket for weight. Leave the rest at the far end of a clear stretch of floor.
  - Kneel and hold the front rim while your child takes the back. Shuffle backward as they push, rumbling like a truck.
  - Stop at the pile and load one more towel together. Drive a loop around the room and come back for the next.
  - Park when everything is aboard. Sit down and let them pull the whole load out.
say:
  - Push, push!
  - So strong!
  - Delivery!
easier: Let them push from their knees while you help it slide.
harder: Let the driver choose the route and steer around a corner.
olderChild: Run the loading dock, where you wave the truck in and roll each towel into a different package.
keywords: [heavy work, learning to walk, trucks, pushing]
