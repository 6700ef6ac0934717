id: fruit-salad
title: Family Fruit Salad
emoji: 🍓
summary: Teach your child to slice soft fruit, then let them serve dessert.
description: Being trusted with a table knife is a big moment. Your child learns the cat's paw grip that Japanese children use to keep fingers safe. Then everyone eats the practice.
ageMin: 4
ageMax: 7
durationMin: 25
setupMin: 4
difficulty: medium
setting: indoor
playersMin: 2
playersMax: 4
mess: medium
adult: joins
moments: []
skills: [Helping and self-care, Hand control]
benefits:
  - Preparing food for the family is a skill that lasts for life.
  - Sawing with one hand while the other holds takes coordination.
supplies:
  - materialId: soft-fruit
    label: 3 kinds of soft fruit, such as banana, strawberries or ripe melon
  - materialId: table-knife
    label: A blunt table knife
  - materialId: tray
    label: A clean tray to slice on
  - materialId: plastic-bowls
    label: A big bowl, and a small one for each person
hazards: []
steps:
  - Wash hands and fruit. Remove any rind, stems and pits yourself, and lay each piece flat side down.
  - Show your child how to curl their holding hand like a cat's paw, fingertips tucked under. Meow if a finger sneaks out.
  - Let them saw the softest fruit into small pieces first, then move on to the others.
  - Have them tip it all into the big bowl and tumble it with clean hands.
  - Send them to ask who wants a lot and who wants a little. They dish up, and you all sit down to eat.
say:
  - Paw ready? Now saw back and forth.
  - You sliced every piece of this.
easier: Use only banana, and rest your hand over theirs for the first slices.
harder: Have them arrange each serving as a portrait of the person eating it.
olderChild: null
keywords: [cooking with kids, chopping, healthy snack, no bake, dessert]
