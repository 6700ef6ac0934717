id: best-part-of-the-day
title: Best Part of the Day
emoji: 🌟
summary: Trade the best, worst and funniest bits of today, and keep one to dream about.
description: Asking how the day went often gets a shrug. Here you go first, and each memory is something to hold in a fist. The bad bit gets blown away and the best bit stays.
ageMin: 3
ageMax: 7
durationMin: 5
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 6
mess: low
adult: joins
moments: [bedtime, lying-down, waiting]
skills: [Feelings and calming, Memory]
benefits:
  - Your child learns that one day can hold both good and hard feelings.
  - Thinking back to the morning exercises recall.
supplies: []
hazards: []
safetyNote: Passing is always allowed. If something worrying comes up, drop the game and listen calmly.
steps:
  - Hold out a closed fist and say that the best bit of your day is inside. Let your child open it, then tell them.
  - Knock on their fist and take two guesses at what is in there before they tell.
  - Share a hard bit each in the same way. Just listen, then ask if they are ready to blow it away together.
  - Trade the funniest bit last.
  - Have them press the best bit onto their heart, to keep for later.
say:
  - Mine was when you came around the corner.
  - That does sound hard. I'm glad you told me.
easier: Name two things that happened today and let them pick the nicer one.
harder: Add one kind thing that someone did, and one hope for tomorrow.
olderChild: null
keywords:
  [rose and thorn, highs and lows, gratitude, dinner table, after school]
