id: thumb-war
title: Thumb War
emoji: 👍
summary: Lock fingers and try to pin the other thumb for a count of three.
description: Thumb wrestling is a whole tournament that fits under a restaurant table. Rounds are so short that losing one hardly stings. A sneaky small thumb can beat a big slow one.
ageMin: 5
ageMax: 7
durationMin: 5
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 2
mess: low
adult: joins
moments: [waiting, lying-down]
skills: [Playing together, Hand control]
benefits:
  - Quick rematches give lots of practice at winning and losing kindly.
  - Dodging makes the thumb move on its own while the fingers hold still.
supplies: []
hazards: []
safetyNote: Pin lightly, with no twisting or bending back. Let go the moment anyone says stop.
steps:
  - Reach out as if to shake hands, then hook your curled fingers into your child's. Both thumbs point up.
  - Give each thumb a wrestler's name and have them bow. Tap them side to side as you count to four.
  - Try to press their thumb down while they go for yours. Elbows stay still, and a pin must last three counts.
  - Even things up by needing five counts for your own pins. Teach them to lie low as bait, then pounce.
  - Play best of five, and end with the two thumbs having a hug.
say:
  - One, two, three, four, I declare a thumb war!
  - Good match. You got me with that fake.
easier: Play with your eyes shut, or move your thumb in slow motion.
harder: Cross arms and wrestle with both hands at the same time.
olderChild: null
keywords: [thumb wrestling, hand game, restaurant, queue, good sport]
exceptions:
  - word: pin
    reason: To pin is to hold the other player's thumb down.
