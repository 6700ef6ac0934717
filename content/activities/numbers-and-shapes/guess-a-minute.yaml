id: guess-a-minute
title: Guess a Minute
emoji: ⏱️
summary: Shut your eyes and say when you think the time is up.
description: Grown-ups say "just a minute" all day, but how long is that? Your child tests their inner clock against a real one. Then they get to test yours.
ageMin: 5
ageMax: 7
durationMin: 5
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 5
mess: low
adult: joins
moments: [waiting, lying-down]
skills: [Shapes and measuring, Focus and self-control]
benefits:
  - Checking a guess against the clock shows that time can be measured.
  - Holding back until it feels right is good practice at waiting.
supplies: []
hazards: []
safetyNote: Sit or lie down before closing eyes, and breathe normally all the way through.
steps:
  - Open the stopwatch on your phone. Watch ten seconds go by, counting them aloud together.
  - Have your child shut their eyes and whisper "ding" when they think ten more have passed.
  - Tell them the real number and let them try again.
  - Stretch to 30 seconds, then take a turn while they press start and stop.
  - Finish with one whole silent minute.
say:
  - Eight seconds. Your clock runs a little fast!
  - Did that feel long or short?
easier: Stay with ten seconds, and murmur "one elephant, two elephants" to keep pace.
harder: Try to land within five seconds of a minute while answering questions.
olderChild: null
keywords: [time, seconds, quiet game, estimating, queue]
