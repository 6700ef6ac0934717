id: treasure-basket
title: Treasure Basket
emoji: 🧺
summary: Fill a bowl with everyday things and let your child investigate each one.
description: To a one-year-old, a cool metal lid is as new as any toy. They lift, bang and turn each treasure at their own pace. Your only job is to stay in sight.
ageMin: 1
ageMax: 2
durationMin: 5
setupMin: 2
difficulty: easy
setting: indoor
playersMin: 1
playersMax: 3
mess: low
adult: nearby
moments: [cooking]
skills: [Using the senses, Hand control]
benefits:
  - Handling metal, cloth and plastic shows how different materials feel.
  - Each odd shape calls for a new kind of grip.
supplies:
  - materialId: plastic-bowls
    label: A big plastic bowl, as the basket
    alternatives: [colander]
  - materialId: pots
    label: A small, light, all-metal pan lid with a smooth rim and no screw-on knob
  - materialId: washcloth
    label: A dry washcloth
  - materialId: socks
    label: A thick pair of adult socks, rolled up
  - materialId: plastic-cups
    label: A sturdy plastic cup
    optional: true
hazards: [W-size, W-kitchen]
safetyNote: Expect everything to be chewed, so pick clean, unbroken things with no long handles.
steps:
  - Heap the treasures in the bowl. Seat your child on the floor beside it, where you can see them.
  - Wait, and let them choose first. Staring, waving and banging all count as exploring.
  - Smile when they look up, and give one word for what they hold, like "cold" or "fuzzy."
  - Tip the bowl upside down over one treasure when interest dips. Once it is found, drop everything back in together.
say:
  - Ooh, cold lid.
  - Soft and squishy.
easier: Offer just two things that feel very different.
harder: Ask them to hold up something cold, then something squishy.
olderChild: Be the treasure expert, and show the little one the funniest noise each thing can make.
keywords: [heuristic play, sensory, independent play, discovery basket, baby]
