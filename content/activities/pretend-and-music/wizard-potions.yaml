id: wizard-potions
title: Wizard Potions
emoji: 🧙
summary: Brew leafy potions that transform you, then mix one to change you back.
description: One stir and a magic word, and you are a chicken. The only way back is the same recipe in reverse. A wizard who forgets the order may turn you into something worse.
ageMin: 4
ageMax: 7
durationMin: 35
setupMin: 4
difficulty: medium
setting: outdoor
playersMin: 2
playersMax: 4
mess: high
adult: joins
moments: []
skills: [Imagination, Memory, Using the senses]
benefits:
  - Renaming dirt as dragon dust turns plain things into story props.
  - Saying a recipe backward gives the memory a real stretch.
supplies:
  - materialId: plastic-bowls
    label: 2 old plastic bowls
  - materialId: water
    label: 1 liter (1 quart) of water, used a splash at a time
  - materialId: soil
    label: 4 handfuls of soil
  - materialId: leaves
    label: A heap of fallen leaves and grass
hazards: [W-sun]
safetyNote: Potions work by magic words alone. Nobody sips one, even in pretend.
steps:
  - Gather piles of soil, grass and torn leaves together. Give each a magic name, like troll hair.
  - Pour a splash into one bowl. Your child adds three things, calling out each, and stirs with a hand.
  - Have them shout a spell that says what you become. Change slowly, starting with one foot.
  - Beg for an undoing potion. They mix it in the other bowl, with the same things in the opposite order.
  - Change back if it is right. If not, become half chicken and half something new until they try again.
  - Brew a few more spells, then pour every potion out on the ground.
say:
  - I feel strange. Are these feathers?
  - Cluck! The dragon dust went in last!
easier: Use two ingredients and let them undo the spell in any order.
harder: Use five ingredients, and say the magic words backward too.
olderChild: null
keywords: [potion making, witches, magic spells, messy play, halloween, fairies]
