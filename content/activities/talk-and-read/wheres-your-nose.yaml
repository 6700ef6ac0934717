id: wheres-your-nose
title: Where's Your Nose?
emoji: 👃
summary: Search for a missing nose and find knees, toes and ears on the way.
description: Naming body parts turns into a comedy when you keep looking in the wrong place. Sooner or later, your child will step in and show you.
ageMin: 1
ageMax: 3
durationMin: 5
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 2
mess: low
adult: leads
moments: [waiting, lying-down]
skills: [Talking and listening, Playing together]
benefits:
  - Hearing a word while feeling the spot ties the two together.
  - Your child gets to be the one who helps you out.
supplies: []
hazards: []
safetyNote: Touch lightly, keep clear of the eyes, and pause if your child turns away.
steps:
  - Sit or lie face to face. Wonder out loud where your child's nose has gone.
  - Pat a foot hopefully and say, "No, that's your foot." Try a knee, then the tummy.
  - Look stumped and wait for a point or a giggle. Then find it with a joyful "Nose!"
  - Lose an ear next, then a hand. End by kissing each thing you found.
say:
  - Where's that nose?
  - That's your knee!
  - Found it!
easier: Make only one wrong stop, and hunt for the nose every time.
harder: Lose trickier parts, like an elbow, an ankle or an eyebrow.
olderChild: Cover your own nose with both hands, and let the little one dig it out.
keywords: [naming body parts, first words, pointing, lap game, diaper change]
