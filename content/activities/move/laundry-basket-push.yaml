id: laundry-basket-push
title: Laundry Basket Push
emoji: 🧺
summary: Load a basket and let your child shove the delivery across the room.
description: Toddlers love to move things nearly as big as they are. A loaded basket slides slowly enough to push from feet or knees.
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
    label: 5 folded bath towels, for weight
hazards: [W-space]
safetyNote: Press on the rim first. If it tips or shoots away, add weight or hold the front.
steps:
  - Stack the towels in the basket and point it down a long, clear stretch of floor.
  - Put your child's hands on the back. Shuffle backward in front of it, rumbling like a truck as they push.
  - Stop at the far wall and unload one towel together. Turn the basket around for the next delivery.
  - Keep a hand on the front as it gets lighter. Park it when all five are delivered.
say:
  - Push, push!
  - So strong!
  - Delivery!
easier: Let them push from their knees while you help it slide.
harder: Stand in the way, so the driver has to steer around you.
olderChild: Be the customer, and order each towel to a different corner of the room.
keywords: [heavy work, learning to walk, trucks, pushing]
