id: tongue-twisters
title: Tongue Twisters
emoji: 👅
summary: Say a tricky line faster and faster until it falls apart.
description: Here is a game that adults are just as bad at. Your child gets to hear you stumble, then builds a twister to trip you up again.
ageMin: 5
ageMax: 7
durationMin: 5
setupMin: 0
difficulty: hard
setting: either
playersMin: 2
playersMax: 6
mess: low
adult: joins
moments: [car, cooking]
skills: [Sounds and letters, Focus and self-control]
benefits:
  - Near-matching sounds make your child notice what their tongue is doing.
  - They find that slowing down gets them through a hard bit.
supplies: []
hazards: [W-car, W-kitchen]
steps:
  - Say "fresh fried fish" at snail speed, and have your child repeat it.
  - Each try it three times at walking speed, then five times at rocket speed.
  - Enjoy whatever comes out. Move on to "Irish wristwatch," "red leather, yellow leather" or "she sees sheep."
  - Build a new one from the first sound of your child's name. "Ben's big blue bear burps."
  - Let them pick the worst of the lot for your grand final attempt.
say:
  - My tongue just tied itself in a knot!
  - Which word is the troublemaker?
easier: Use two words made of sounds your child says comfortably.
harder: Try "six slippery snails slid slowly south" three times without a slip.
olderChild: null
keywords: [alliteration, word play, speech sounds, trabalenguas, road trip]
