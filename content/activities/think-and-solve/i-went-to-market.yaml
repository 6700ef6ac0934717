id: i-went-to-market
title: I Went to Market
emoji: 🛒
summary: Take turns adding to a silly shopping list, reciting it all each time.
description: It starts with a unicorn and ends with a unicorn, a tractor, a smelly boot and a whale. The stranger the shopping, the easier it is to remember.
ageMin: 4
ageMax: 7
durationMin: 10
setupMin: 0
difficulty: medium
setting: either
playersMin: 2
playersMax: 6
mess: low
adult: joins
moments: [car, waiting, cooking]
skills: [Memory, Talking and listening]
benefits:
  - Picturing each item teaches a way to remember any list.
  - Your child has to take in your words as well as plan their own.
supplies: []
hazards: [W-car, W-kitchen]
steps:
  - Start with "I went to market and I bought a unicorn."
  - Have your child repeat the sentence with your item, then add one of their own.
  - Go back and forth, always listing everything in order before adding more.
  - Help with a noise or a first sound when someone blanks. Nobody goes out.
  - Head for the checkout when you both get muddled. Chant the list together, with a beep after each item.
say:
  - What came after the tractor?
  - Picture the whale wearing the boot.
easier: Recite the list together every time, and stop at five things.
harder: Shop in alphabet order, starting with an ant and a bus.
olderChild: null
keywords:
  [i went shopping, going on a picnic, car games, road trip, memory game]
