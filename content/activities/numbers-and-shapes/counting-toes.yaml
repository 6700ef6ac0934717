id: counting-toes
title: Counting Toes
emoji: 👣
summary: Check that all five toes came home, and search for the missing one.
description: You count four toes and stop, puzzled. The fifth turns up after a gentle search, right where it always was. Your child soon starts to show you where to look.
ageMin: 1
ageMax: 3
durationMin: 5
setupMin: 0
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 3
mess: low
adult: leads
moments: [bedtime, lying-down]
skills: [Counting, Playing together]
benefits:
  - Feeling one squeeze for each number ties counting words to real things.
  - Waiting for the lost toe becomes a joke that you share.
supplies: []
hazards: []
safetyNote: Lie on the floor, or keep yourself between your child and any edge. Squeeze toes lightly without bending them.
steps:
  - Lie beside your child and cradle one bare foot. Cover the littlest toe with your thumb.
  - Squeeze the other toes in turn, counting slowly to four. Look worried about number five.
  - Search for it behind an ear, under the chin and in a sleeve.
  - Move your thumb, whisper "five" and kiss the toe. Check the other foot before you tuck both away.
say:
  - One, two, three, four...
  - Where is five?
  - Found it!
easier: Count straight to five with no search, and kiss the last toe.
harder: Hold out your own foot so your child can count three of your toes.
olderChild: Curl your hand over some of your own toes and announce how many have gone missing.
keywords: [baby games, lap games, feet, counting to five]
