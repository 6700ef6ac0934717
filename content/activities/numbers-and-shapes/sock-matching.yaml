id: sock-matching
title: Sock Matching
emoji: 🧦
summary: Help a sobbing sock find its twin in the laundry pile.
description: The sock on your hand has lost its partner and is terribly upset. Your child digs through the pile to save the day. You can play the whole part lying down.
ageMin: 2
ageMax: 5
durationMin: 10
setupMin: 1
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 4
mess: low
adult: joins
moments: [lying-down]
skills: [Sorting and patterns, Helping and self-care]
benefits:
  - Comparing stripes, colors and lengths sharpens an eye for what is the same.
  - Pairing real laundry lets your child do a job that counts.
supplies:
  - materialId: socks
    label: 5 pairs of clean socks that look different
hazards: []
safetyNote: Loose socks are slippery underfoot, so keep the pile in one spot and search it sitting down.
steps:
  - Keep one sock from each pair and heap the rest on the floor. Lie down next to the heap.
  - Put one on your hand and make it sniffle. Have it ask your child for a sock just like itself.
  - Let it sniff each sock they offer. A wrong one makes it sneeze, and it points out what is different.
  - Wear the right one on your other hand and make the twins dance.
  - Roll the pair up and start on the next, until nobody is lonely.
say:
  - Boo hoo! My twin has stripes like me.
  - Achoo! That one is much too long.
  - You found my best friend!
easier: Lay out only two socks to choose from.
harder: Keep your sock out of sight and give clues about its color and size.
olderChild: Wear a lonely sock yourself and give it the most dramatic voice you can.
keywords: [sock pairs, laundry, matching game, same and different]
