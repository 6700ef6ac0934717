id: wheres-your-nose
title: Where's Your Nose?
emoji: 👃
summary: Find your nose, find theirs, and let the two say hello.
description: In this first game of naming body parts, each one has a friend to meet. Noses rub, hands pat and knees bump, so every new word ends in a giggle.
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
  - Finding the same parts on you both shows how alike you are.
supplies: []
hazards: []
safetyNote: Touch lightly, keep clear of the eyes, and pause if your child turns away.
steps:
  - Sit or lie face to face. Tap your own nose, say "My nose," and let your child feel it.
  - Ask where their nose is, and give them time to point before you tap it. Then rub noses and say, "Hello, nose!"
  - Find your hand and theirs, and let the two meet with a pat. Do the same with cheeks, then knees.
  - Go around again, waiting a little longer before you help. End with noses saying bye-bye.
say:
  - Where's your nose?
  - Hello, hand!
easier: Keep to noses, and do all the pointing yourself.
harder: Ask for odd pairs to meet, like their elbow and your chin.
olderChild: Call out the next part to find, and bring your own over to greet the little one's.
keywords: [naming body parts, first words, pointing, lap game, diaper change]
