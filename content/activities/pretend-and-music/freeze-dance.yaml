id: freeze-dance
title: Freeze Dance
emoji: 🕺
summary: Dance wildly while the music plays, and turn to stone when it stops.
description: Also called musical statues, this needs only your voice. The fun is in stopping at the worst possible moment. Nobody is ever out, so everyone keeps dancing.
ageMin: 2
ageMax: 7
durationMin: 10
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 8
mess: low
adult: leads
moments: [energy]
skills: [Rhythm and dance, Focus and self-control, Balance]
benefits:
  - Dancing to quick and slow tunes teaches the body to follow music.
  - Stopping in the middle of a wiggle gives the brakes a workout.
supplies: []
hazards: [W-space]
steps:
  - Sing any lively tune, even just "ba-da-ba," or play music you like. Dance with your child.
  - Stop suddenly after about 15 seconds and call "freeze." Hold your own silly pose.
  - Inspect each statue closely for a count of three. Anyone who wobbles picks the next dance move.
  - Start again with a new style, such as slow motion, robot or jelly legs. Make some bursts very short.
  - Let the last statues melt slowly to the floor.
say:
  - Freeze!
  - Did that statue just giggle?
easier: Say "ready, and stop" as a warning, and freeze for only a second.
harder: Name a statue as the music stops, like a surfer on one leg, to hold for ten counts.
olderChild: null
keywords: [musical statues, dance party, party games, rainy day, disco]
