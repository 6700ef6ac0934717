id: grocery-store-helper
title: Grocery Store Helper
emoji: 🛒
summary: Give your child their own picture list, and let them help from aisle to pantry.
description: The shopping goes better when three things on it are your child's job. They spot them, hand them over and put them away at home. The time covers the whole trip.
ageMin: 2
ageMax: 5
durationMin: 70
setupMin: 3
long: outing
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 3
mess: low
adult: leads
moments: []
skills: [Helping and self-care, Memory]
benefits:
  - Your child sees the family use things that they brought home.
  - Keeping a picture in mind down a whole aisle stretches their memory.
supplies:
  - materialId: paper
    label: A sheet of paper
  - materialId: crayons
    label: A few chunky crayons
hazards: [W-road]
safetyNote: Buckle your child into the cart seat, or keep them right beside you. Pass things to them, so they need not lean.
steps:
  - Draw three big, light, unbreakable foods that your child knows, like a cucumber or a pack of oats. Let them add color.
  - Hand over the list only once you are inside. Look lost near each item, and pass it down when they spot it.
  - Tear a notch beside each picture they find. In between, offer real choices, like the red one or the green one.
  - Have them hand over their three things at the checkout, and thank the cashier together.
  - Let them carry each one into the kitchen at home, and put it on a low shelf. Tell the family who did the shopping.
say:
  - What's next on your list?
  - I would have walked right past it!
easier: Draw just one thing, and stop right in front of it.
harder: Fold the list away at the door, and see how much they can find from memory.
olderChild: Keep three more groceries in your head, and give hints when the little one gets close to theirs.
keywords:
  [grocery shopping, supermarket, errands, shopping list, practical life]
