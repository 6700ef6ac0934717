id: counting-sheep
title: Counting Sheep
emoji: 🐑
summary: Keep track of sleepy sheep as they wander in and out of a barn.
description: With eyes shut, your child pictures a warm barn. You murmur sheep in and out, and they tell you how many are inside. It ends when the whole flock is asleep.
ageMin: 4
ageMax: 7
durationMin: 5
setupMin: 0
difficulty: medium
setting: indoor
playersMin: 2
playersMax: 3
mess: low
adult: leads
moments: [bedtime, lying-down]
skills: [Counting, Memory, Feelings and calming]
benefits:
  - Following the flock is adding and taking away inside a story.
  - Holding one quiet picture in mind helps a busy child settle.
supplies: []
hazards: []
safetyNote: Leave a dim light on so that nobody trips on the way out.
steps:
  - Lie down together and describe an empty barn. Five sheep are still out on the hill.
  - Send two inside, slowly. Your child folds down a finger for each sheep and whispers how many are in.
  - Bring one back out for a silly reason, such as lost slippers. Wait for the new number.
  - Move one or two sheep at a time, speaking more softly with each turn.
  - Close the barn when all five are home, and say good night to each finger.
say:
  - Woolly forgot to brush her teeth. Out she goes.
  - How many are in the hay now?
easier: Keep a flock of three and move one sheep at a time.
harder: Herd 20 sheep in twos and threes, with no fingers to help.
olderChild: null
keywords: [mental math, story sums, wind down, farm, adding]
