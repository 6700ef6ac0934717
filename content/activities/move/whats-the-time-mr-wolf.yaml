id: whats-the-time-mr-wolf
title: What's the Time, Mr. Wolf?
emoji: 🐺
summary: Step closer to the wolf with every answer, then run when it is dinner time.
description: Each hour brings your child nearer to the wolf's back. They know the pounce is coming, but never when. You may know the wolf as Mr. Fox.
ageMin: 4
ageMax: 7
durationMin: 15
setupMin: 0
difficulty: easy
setting: outdoor
playersMin: 2
playersMax: 10
mess: low
adult: joins
moments: [energy]
skills: [Running and jumping, Counting]
benefits:
  - Whirling around into a sprint trains a fast start.
  - Taking one step for each number ties counting to the body.
supplies: []
hazards: [W-sun]
safetyNote: Make home an open patch of grass far from traffic, so nobody sprints into a wall.
steps:
  - Pick a spot for your child's home. Stand 12 big steps away, turned aside but still able to see them.
  - Have them call out, "What's the time, Mr. Wolf?"
  - Growl an hour from one to five. They count out that many steps toward you and ask again.
  - Answer "dinner time!" when they are close. Turn and chase them home, with a gobbling hug if you catch up.
  - Take turns as the wolf. End the last round by yawning that it is bedtime.
say:
  - It's four o'clock, and my tummy is rumbling.
  - Dinner time!
easier: Be a smiling wolf who faces them and counts the steps along with them.
harder: Use hours up to twelve, and let them try to touch the wolf before dinner.
olderChild: null
keywords: [what time is it mr fox, mister wolf, playground games, party games]
