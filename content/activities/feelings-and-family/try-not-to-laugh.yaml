id: try-not-to-laugh
title: Try Not to Laugh
emoji: 😐
summary: Keep a stone face while the other person does their silliest best.
description: In Japan this face-off is called niramekko. The harder you try to stay serious, the funnier everything gets. It can turn a grumpy afternoon around in a minute.
ageMin: 4
ageMax: 7
durationMin: 5
setupMin: 0
difficulty: medium
setting: either
playersMin: 2
playersMax: 6
mess: low
adult: joins
moments: [lying-down]
skills: [Playing together, Focus and self-control]
benefits:
  - Working out what cracks you up means paying close attention to you.
  - Holding in a giggle is practice at riding out a strong urge.
supplies: []
hazards: []
safetyNote: Play with empty mouths, since laughing while eating can cause choking.
steps:
  - Face each other and agree on the rules. Eyes stay open, and there is no touching.
  - Put on your gravest look and give your child about twenty seconds to break it. Let your lip tremble before you burst.
  - Swap over. Try a slow fish face, a quiet moo, or a solemn news report about underpants.
  - Go both at once for the final. Hide your faces, count to three, and reveal your worst.
  - Let all the saved-up laughs out together.
say:
  - I have never laughed in my life.
  - Was that a tiny smile?
easier: Have them last only while you count to five.
harder: Make the serious player answer every question with "stinky feet."
olderChild: null
keywords: [make me laugh, straight face, staring contest, niramekko, silly]
