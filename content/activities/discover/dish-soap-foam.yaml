id: dish-soap-foam
title: Dish Soap Foam
emoji: 🧼
summary: Shake a splash of soapy water into a heap of foam to scoop and squish.
description: A few spoonfuls of water grow into a whole tub of suds, and your child does the shaking. The foam weighs nothing and crackles as it pops. When it fades, shake up more.
ageMin: 2
ageMax: 5
durationMin: 15
setupMin: 2
difficulty: easy
setting: either
playersMin: 2
playersMax: 4
mess: high
adult: joins
moments: []
skills: [Using the senses, Experimenting]
benefits:
  - Foam looks solid but feels like almost nothing, a real surprise for the hands.
  - More shaking makes more suds, so effort has a result they can see.
supplies:
  - materialId: dish-soap
    label: 2 teaspoons of mild dish soap or tear-free baby wash
  - materialId: water
    label: Half a cup (120 ml) of water
  - materialId: food-containers
    label: A big plastic tub with a tight lid
  - materialId: washcloth
    label: A washcloth
hazards: []
safetyNote: Sit down to play, and dry the floor before anyone walks on it.
steps:
  - Put the soap, water and washcloth in the tub, and press the lid on hard. Show how little is inside.
  - Shake it together, down by your knees, for a slow count of twenty. Lift the lid with a gasp.
  - Have your child squeeze and scrub the cloth in the tub. Each squeeze makes the foam thicker.
  - Scoop it out to make white gloves and sleeves. Pile a hill on the lid for them to stroke.
  - Hold still to hear the last suds crackle, then rinse arms and empty the tub.
say:
  - It grew and grew!
  - Where did your fingers go?
easier: Put one puff of foam on your own palm for them to poke.
harder: See how tall a foam tower they can pile on one hand.
olderChild: Shape foam sheep on the lid, and baa each time the little one pokes one.
keywords:
  [washing up liquid, soap suds, bubble foam, messy play, sensory, tuff tray]
