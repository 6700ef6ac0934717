id: washing-up
title: Washing the Dishes
emoji: 🍽️
summary: Set up a wash, dry and stack line with real dishes.
description: To a small child, doing the dishes is a treat. The cups are real, the smears really come off, and the family uses them at the next meal. Sleeves and floor will get wet.
ageMin: 2
ageMax: 5
durationMin: 15
setupMin: 3
difficulty: easy
setting: either
playersMin: 2
playersMax: 4
mess: high
adult: joins
moments: []
skills: [Helping and self-care, Hand control]
benefits:
  - Taking a cup from dirty to clean is a whole job, start to finish.
  - One hand holds while the other scrubs, so both learn their part.
supplies:
  - materialId: water-tray
    label: A tray with a finger's width of lukewarm water
  - materialId: plastic-cups
    label: 5 lightly used plastic cups or bowls
    alternatives: [plastic-bowls]
  - materialId: washcloth
    label: A washcloth
  - materialId: towel
    label: A big towel
  - materialId: dish-soap
    label: One drop of dish soap
    optional: true
hazards: []
steps:
  - Spread the towel on the floor with the tray in the middle. Pile the dirty dishes on one side.
  - Show your child one smear, and rub it off slowly. Give them the cloth and the next dish.
  - Be the inspector on the clean side. Call "ding" for a spotless one, and send the rest back with a comic "yuck."
  - Swap jobs, and miss an obvious spot for them to catch.
  - Empty the tray first, then rinse the dishes yourself. Have your child stack them, then mop up with the towel.
say:
  - Next dish, please!
  - I'm going to use this one at dinner.
easier: Let them dunk and swish, and call that washed.
harder: Have them wring out the cloth and dry each dish before inspection.
olderChild: Be the drying machine, and whir and beep as you take each dish from the little one.
keywords: [washing up, doing the dishes, chores, water play, practical life]
