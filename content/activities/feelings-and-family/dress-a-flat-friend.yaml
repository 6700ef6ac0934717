id: dress-a-flat-friend
title: Dress a Flat Friend
emoji: 👕
summary: Lay out clothes on the floor to make a whole person, ready for any weather.
description: A shirt, pants and two socks suddenly look like somebody lying there. This friend has a busy day and keeps needing a new outfit. The last one can be what your child wears tomorrow.
ageMin: 3
ageMax: 5
durationMin: 10
setupMin: 2
difficulty: easy
setting: indoor
playersMin: 1
playersMax: 3
mess: medium
adult: nearby
moments: [cooking, lying-down]
skills: [Helping and self-care, Imagination]
benefits:
  - Choosing clothes for the weather is a step toward getting ready alone.
  - An empty outfit needs your child to supply its name and its plans.
supplies:
  - materialId: clothes
    label: About 10 of your child's clothes and hats for all weathers, with no drawstrings
  - materialId: socks
    label: 2 pairs of socks, for feet and hands
hazards: [W-kitchen]
safetyNote: Clothes slide underfoot, so have your child work on their knees, where nobody needs to walk.
steps:
  - Heap the clothes on a patch of floor you can see. Tell your child that a very flat friend has nothing on.
  - Have them spread out a top, add pants below it, and put socks for hands and feet. A hat marks the head.
  - Announce that the friend is off to play in the snow. Let them pile on whatever it needs.
  - Change the plan to a summer party, then a sleepover. They can bend the sleeves and legs to make it dance or snooze.
  - Ask them to dress it for tomorrow, and heap the rest up again.
say:
  - I hear your friend has chilly feet.
  - Where are they going next?
easier: Put out a single outfit, and name one piece at a time.
harder: Have them turn every piece right side out and do up the zippers.
olderChild: Lay out a second friend in a wild pose, and challenge the little one to lie down and copy it.
keywords: [getting dressed, clothes, weather, laundry, independent play]
