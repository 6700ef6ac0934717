id: all-aboard-the-train
title: All Aboard the Train
emoji: 🚂
summary: Chug faster and slower between stations to collect toy passengers.
description: A steam train starts slowly, races along and slows to a hiss. Your feet and voices make that rhythm together. At every stop, someone furry is waiting for a ride.
ageMin: 2
ageMax: 5
durationMin: 10
setupMin: 2
difficulty: easy
setting: either
playersMin: 2
playersMax: 6
mess: low
adult: joins
moments: [energy]
skills: [Rhythm and dance, Imagination]
benefits:
  - Stepping to a chant that speeds up and slows down builds a sense of tempo.
  - Picking up passengers turns a room into a whole railroad.
supplies:
  - materialId: stuffed-animals
    label: 4 stuffed animals
    alternatives: [toys]
hazards: [W-space]
steps:
  - Sit the animals far apart, each at its own station. Line up behind your child, who is the engine.
  - Set off with one slow step for each "chug." Build up to a quick "chugga-chugga" and a "choo choo!"
  - Slow the chant as a station nears, and stop with a long hiss. Your child checks the ticket and you carry the passenger.
  - Puff slowly up a pretend hill on the next stretch, then whisper through a tunnel.
  - Let everyone off at the last stop, wherever the driver says that is.
say:
  - All aboard!
  - Chug... chug... chug... tssss.
  - Where are we going, Driver?
easier: Be the engine yourself and give your child the whistle to do.
harder: Have the driver set the speed by chanting, and time the last chug to land at the station.
olderChild: Be the station announcer, dashing ahead to name each stop and sell the tickets.
keywords: [trains, choo choo, fast and slow, railway, vehicles]
