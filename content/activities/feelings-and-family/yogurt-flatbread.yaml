id: yogurt-flatbread
title: Bake Yogurt Flatbread
emoji: 🥙
summary: Mix, knead and pat out real bread, then watch it puff in the pan.
description: Families from Turkey to India make soft, flat breads with yogurt. This one needs no yeast and forgives any shape. Your child does the baking jobs by hand, and you do the hot part.
ageMin: 3
ageMax: 7
durationMin: 55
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
  - Tearing and sharing a warm loaf brings everyone to the table.
  - Kneading gives palms and fingers a real workout.
supplies:
  - materialId: flour
    label: 1.5 cups of flour (190 g), plus extra for dusting (gluten-free if needed)
  - materialId: yogurt
    label: Half a cup of yogurt (130 g), plain or dairy-free
  - materialId: cooking-oil
    label: 1 tablespoon of cooking oil
  - materialId: pots
    label: A big pot to mix in, and a frying pan
hazards: [W-heat, W-eat]
steps:
  - Put the flour in the pot. Let your child add the yogurt and oil, then squeeze it into dough, with more flour if sticky.
  - Knead together on a floured table for five minutes. Rest the dough for fifteen while you both clean up.
  - Divide it into six lumps. Have them pat each one flat, then press it to 3 mm (1/8 inch) yourself.
  - Cook them yourself in a dry pan on medium heat, about two minutes a side. Look for brown spots and no wet middle.
  - Let the breads cool while everyone washes hands again. The baker tears the first one and hands it around.
say:
  - Push, fold, turn. Push, fold, turn.
  - Who should get the first piece?
easier: Mix the dough yourself and give them one lump to pat.
harder: Put them in charge of measuring, and of making six lumps the same size.
olderChild: null
keywords: [baking, making bread, naan, cooking with kids, recipe, rainy day]
