id: open-my-fist
title: Open My Fist
emoji: ✊
summary: Your child pries up your fingers one at a time to let a tickle out.
description: Something is squeaking inside your closed hand. It is a puzzle box you always have with you, and it locks again as often as you need.
ageMin: 1
ageMax: 3
durationMin: 5
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 3
mess: low
adult: leads
moments: [waiting, lying-down]
skills: [Problem solving, Hand control]
benefits:
  - Five small jobs in a row teach your child to keep going toward a goal.
  - Picking out one finger to pry takes a precise grip.
supplies: []
hazards: []
safetyNote: Pocket any loose rings first, and start with clean hands, since they may get nibbled.
steps:
  - Pretend to catch something in the air. Peek into your fist, make a tiny squeak and hold it out.
  - Wait for your child to poke or tug. Let each finger they touch spring open with a click of your tongue.
  - Set the tickle free when the last one opens. Scamper it up to their shoulder, then catch it again.
  - Play as long as they keep reaching for your hand. Blow the tickle away to finish.
say:
  - Who's in there?
  - Click!
  - One more finger.
easier: Open the whole hand at their very first pat.
harder: Let open fingers creep shut again unless your child holds them back.
olderChild: Try the other fist, which opens only when you discover the one secret knuckle to press.
keywords: [lap games, restaurant, waiting room, finger play, tickle]
