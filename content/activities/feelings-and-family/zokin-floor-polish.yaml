id: zokin-floor-polish
title: Japanese Floor Polishing
emoji: 🧹
summary: Crawl up and down behind a cloth, then flip it over to see what it caught.
description: In Japan, children clean their own school floors with a cloth called a zokin. Your child drives one lane by lane, like a tiny street sweeper. Checking how gray it got is oddly satisfying.
ageMin: 3
ageMax: 6
durationMin: 10
setupMin: 2
difficulty: easy
setting: indoor
playersMin: 1
playersMax: 3
mess: low
adult: nearby
moments: [energy]
skills: [Helping and self-care, Balance]
benefits:
  - Cleaning a floor they play on builds pride in a shared home.
  - Steering on hands and knees works the shoulders and tummy.
supplies:
  - materialId: towel
    label: An old, pale dish towel for each cleaner
    alternatives: [washcloth]
hazards: [W-space]
safetyNote: Use a smooth, splinter-free floor, and keep knees down the whole time. Pick up the cloth afterward, so nobody slips on it.
steps:
  - Pick a stretch of hard floor about five steps long. Fold the cloth to fit under two hands.
  - Have your child kneel, press both palms on it, and crawl to the far end with an engine noise.
  - Show where the next lane starts, right beside the first. Let them carry on until the whole stretch is done.
  - Send them along the edges and into the corners, where the best dust lives. They can refold for a clean side.
  - Unfold the cloth and admire the dirt. Bow to each other and wash hands.
say:
  - That lane is gleaming.
  - All that came off our floor?
easier: Kneel in one spot and sweep the cloth from side to side, like windshield wipers.
harder: Cover the floor in one spiral, from the edges in, without crossing a clean part.
olderChild: Start from the far side with your own cloth, and beep when you meet the little one.
keywords: [chores, cleaning game, japan, zokin, heavy work, rainy day]
