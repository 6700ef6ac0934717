id: playground-drum-tour
title: Playground Drum Tour
emoji: 🎶
summary: Knock on everything at the park, pick the best sounds and give a concert.
description: The slide booms, the bench clacks and a hollow post rings like a bell. Your child auditions them all for a band. The best three get played in a running, knocking concert.
ageMin: 3
ageMax: 7
durationMin: 40
setupMin: 5
long: outing
difficulty: easy
setting: outdoor
playersMin: 2
playersMax: 5
mess: low
adult: joins
moments: []
skills: [Rhythm and dance, Using the senses]
benefits:
  - Choosing sounds and putting them in order is composing.
  - Testing wood, metal and plastic shows that each has its own voice.
supplies: []
hazards: [W-sun, W-road]
safetyNote: Play with feet on the ground, clear of moving equipment. Check surfaces for heat and splinters first.
steps:
  - Walk to a playground, chanting a beat to take along, like "boom, boom, tap-tap-tap."
  - Have your child try it on ten things, with palms and then knuckles. Name each sound, such as the Big Bong.
  - Press an ear to a railing while the other person taps lightly farther along. Then break for ordinary play.
  - Let them pick three favorite drums and an order. Rehearse moving between them while you keep clapping.
  - Announce the band by name and enjoy the concert. Demand an encore before heading home.
say:
  - That one sounds hollow.
  - Which drum has the deepest voice?
easier: Find one good drum and pat it together.
harder: Make a piece with a different rhythm at each drum and a chorus that keeps coming back.
olderChild: null
keywords: [found sounds, outdoor music, drumming, park outing, percussion]
