id: scooping-rice
title: Scooping Rice
emoji: 🍚
summary: Scoop, level and pour rice to find out what each cup holds.
description: Dry rice hisses as it pours and feels lovely on the hands. Your child runs a rice stall, filling orders for full cups, half cups and just three spoonfuls.
ageMin: 3
ageMax: 6
durationMin: 20
setupMin: 3
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 3
mess: high
adult: joins
moments: []
skills: [Shapes and measuring, Counting, Using the senses]
benefits:
  - Filling to the top or to halfway builds a sense of amount.
  - Counting spoonfuls shows that wide cups take more.
supplies:
  - materialId: rice
    label: 3 cups (600 g) of dry rice
  - materialId: tray
    label: A tray with a rim
    alternatives: [plastic-bowls]
  - materialId: plastic-cups
    label: 3 plastic cups, not all alike
  - materialId: spoons
    label: A big spoon
    alternatives: [measuring-cup]
hazards: []
safetyNote: Sweep up spills as they happen, because rice makes hard floors slippery.
steps:
  - Pour the rice into the tray on a floor you can sweep. Stay close while your child digs in.
  - Order one full cup. Show how to brush the heap off with a finger so the top is flat.
  - Order a half cup, then a mouse's portion of three scoops.
  - Let them pour from cup to cup and make up orders of their own.
  - Close the stall by scooping everything into the cups and sweeping up together.
say:
  - Right to the top, please.
  - Will it all fit in that one?
  - It sounds like rain.
easier: Skip the orders and just fill and dump one wide cup.
harder: Have them guess how many scoops fill each cup, then check.
olderChild: Share one full cup into two equal orders, and find a way to prove they match.
keywords: [sensory bin, rice tray, tuff tray, messy play, scoop and pour]
