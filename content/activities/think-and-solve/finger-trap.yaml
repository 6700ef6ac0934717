id: finger-trap
title: Finger Trap
emoji: ☝️
summary: Your child taps your open palm and whisks their finger away before it shuts.
description: Vietnamese families play this as Chi Chi Chanh Chanh. The trick is to keep tapping right up to the last word, however much you want to escape.
ageMin: 2
ageMax: 6
durationMin: 5
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 5
mess: low
adult: leads
moments: [waiting, lying-down]
skills: [Focus and self-control, Talking and listening]
benefits:
  - Staying put while the suspense builds is practice at resisting an urge.
  - Waiting for one key word tunes up careful listening.
supplies: []
hazards: []
safetyNote: Close your hand loosely, so a tugging finger always slides free.
steps:
  - Hold out a flat palm and have your child tap its middle with one finger.
  - Chant along with the taps. Try "Tip, tap, tip, tap, here comes the snap!"
  - Shut your hand on "snap" as they whisk their finger away. A caught finger gets a kiss and goes free.
  - Stretch out the wait before the last word, a different length each time.
  - Let them be the trap, and get yourself caught to finish.
say:
  - Here comes the... snap!
  - Too quick for me!
easier: Close in slow motion, so they nearly always get out.
harder: Slip in decoy words like "snail" and "snack," when the finger has to stay.
olderChild: Tap in the same palm, and dare to be the very last finger out.
keywords: [chi chi chanh chanh, vietnam, hand games, restaurant, waiting room]
