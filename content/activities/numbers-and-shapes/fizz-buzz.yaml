id: fizz-buzz
title: Fizz Buzz
emoji: 🐝
summary: Count in turns, but buzz in place of every fifth number.
description: Counting is easy until some numbers are forbidden. You work as a team to get as high as you can. It is funniest when the grown-up is the one who slips.
ageMin: 6
ageMax: 7
durationMin: 10
setupMin: 0
difficulty: hard
setting: either
playersMin: 2
playersMax: 6
mess: low
adult: joins
moments: [car, cooking, waiting]
skills: [Sorting and patterns, Counting, Focus and self-control]
benefits:
  - Hearing the buzz come around shows the pattern of fives.
  - Stopping a number on the tip of the tongue takes self-control.
supplies: []
hazards: [W-car, W-kitchen]
steps:
  - Count to 20 with your child, saying one number each in turn.
  - Start over, but say "buzz" in place of 5, 10, 15 and 20.
  - Groan together and go back to one if anybody says a forbidden number.
  - Speed up once you reach 20 cleanly. Let your child swap "buzz" for a sillier word.
  - Add "fizz" for 3, 6, 9 and 12 as a grand finale. Reach 15 and say "fizz buzz" together.
say:
  - Thirteen, fourteen, fif... oh no!
  - I can feel a buzz coming.
easier: Whisper the number first and then buzz.
harder: Keep both fizz and buzz going all the way to 30.
olderChild: null
keywords: [buzz, skip counting, counting in fives, times tables, travel game]
