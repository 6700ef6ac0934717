id: yogurt-flatbread
title: Make Yogurt Flatbread
emoji: 🥙
summary: Mix, knead and pat out real bread, then share it warm.
description: Families from Turkey to India make soft, flat breads with yogurt. This one needs no yeast and forgives any shape. Your child mixes and shapes it by hand, and you do the hot part.
ageMin: 3
ageMax: 7
durationMin: 45
setupMin: 5
long: project
difficulty: medium
setting: indoor
playersMin: 2
playersMax: 4
mess: high
adult: leads
moments: []
skills: [Helping and self-care, Playing together, Hand control]
benefits:
  - Your child finds out where bread comes from by making it.
  - Tearing and sharing warm bread brings everyone to the table.
  - Kneading gives palms and fingers a real workout.
supplies:
  - materialId: flour
    label: 1 cup (125 g) of flour or a gluten-free baking blend, plus extra for dusting
  - materialId: yogurt
    label: 6 tablespoons (90 g) of yogurt, plain or dairy-free
  - materialId: cooking-oil
    label: 2 teaspoons of cooking oil
  - materialId: pots
    label: A big pot to mix in, and a frying pan
hazards: [W-heat, W-eat]
steps:
  - Let your child squeeze the flour, yogurt and oil into dough in the pot. Add flour if it sticks, or yogurt if it crumbles.
  - Knead together on a floured table for five minutes. Let the dough rest for ten while you both clean up.
  - Divide it into four lumps for them to pat flat. Press each to 3 mm (1/8 inch) yourself, then both wash hands.
  - Seat your child well back. Cook each bread yourself in a dry pan on medium heat, about two minutes a side.
  - Check for brown spots and no wet middle. Turn off the heat, push the pan back, and let the breads cool before your child serves.
say:
  - Push, fold, turn. Push, fold, turn.
  - Who should get the first piece?
easier: Mix the dough yourself and give them one lump to pat.
harder: Put them in charge of measuring, and of making six lumps the same size.
olderChild: null
keywords: [baking, making bread, naan, cooking with kids, recipe, rainy day]
