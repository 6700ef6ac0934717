id: cloud-watching
title: Cloud Watching
emoji: ☁️
summary: Lie back, find a shape in the clouds, and see what it turns into.
description: That cloud is a rabbit, but it will not be one for long. You each adopt a cloud, wait a little, and check what the wind did to it. Puffy days are best.
ageMin: 3
ageMax: 7
durationMin: 10
setupMin: 0
difficulty: easy
setting: outdoor
playersMin: 2
playersMax: 6
mess: low
adult: joins
moments: []
skills: [Noticing nature, Imagination]
benefits:
  - Following one cloud reveals that the sky is always on the move.
  - Seeing a dragon in a lump of white is pure invention.
supplies: []
hazards: [W-sun]
safetyNote: Lie in the shade of a building or tree, so the sun itself stays out of sight.
steps:
  - Lie on the grass with your heads together. Point out a cloud and say what it could be, tracing its nose and tail.
  - Let your child adopt one of their own and show you its parts.
  - Have them shut their eyes while you count slowly to twenty. Find your clouds again and report what they have become.
  - Choose a rooftop or branch as a finish line, and see whose cloud gets there first.
  - Pick the thinnest wisp in the sky and blow at it together until it melts or drifts away.
say:
  - My whale has grown a leg.
  - Where do you think yours is going?
easier: Look for the biggest cloud and a baby one, and wave as they pass.
harder: Work out whether the high clouds and the low ones are heading the same way.
olderChild: null
keywords: [cloud shapes, cloud spotting, sky, weather, calm]
