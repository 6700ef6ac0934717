id: tag
title: Tag
emoji: 🏃
summary: Chase, dodge and tap, with a twist that makes it fair against long legs.
description: One person is It until they touch someone else. In this version, a tagged grown-up must keep holding the spot that was tapped, even an ankle.
ageMin: 3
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
skills: [Running and jumping, Playing together]
benefits:
  - Swerving away from a chaser builds speed and sharp turns.
  - Swapping roles and tagging gently are the basics of playground games.
supplies: []
hazards: [W-sun]
safetyNote: Play on open grass far from traffic. A tag is a light touch, never a push or a grab.
steps:
  - Agree on the edges of the game, about 15 big steps each way. Pick a tree or corner as a resting base.
  - Be It first. Give your child a head start of five, then chase and tap them on the back.
  - Run off now that they are It. Dodge a couple of times before they get you.
  - Clap one hand on the place they tagged, and keep it there while you chase. They will soon aim for your knees.
  - Call "last chase" before anyone is worn out, and walk to base together.
say:
  - Tag, you're It!
  - What a swerve! I grabbed thin air.
easier: Let your child be the chaser every time.
harder: Limit base to five seconds, and make everyone hold their tagged spot.
olderChild: null
keywords: [tig, it, chase, playground games, backyard, park]
