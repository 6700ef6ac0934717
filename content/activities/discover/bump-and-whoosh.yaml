id: bump-and-whoosh
title: Bump and Whoosh
emoji: 🚗
summary: Turn the bumps, bends and stops of a car ride into sounds.
description: A small child cannot see much in the car, but they feel every move. You give each one a voice. Soon they are calling out the bumps before you do.
ageMin: 1
ageMax: 3
durationMin: 5
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 4
mess: low
adult: leads
moments: [car]
skills: [Using the senses, Talking and listening]
benefits:
  - Noticing sways and jolts tunes up the body's sense of motion.
  - Stop and go make sense when the whole car acts them out.
supplies: []
hazards: [W-car]
steps:
  - Ride along as a passenger and wait for the car to jiggle. Say "bumpity-bump" in a wobbly voice.
  - Sing a long whoosh around every bend. Leave a gap afterward for your child to make any sound back.
  - Stretch out the word "slow" as the car brakes, and finish on a crisp "stop." Stay silent until it rolls again.
  - Keep quiet at one bump and see if they fill in. Wind down with a low, sleepy engine hum.
say:
  - Bumpity-bump!
  - Slow, slow, stop.
  - Off we go!
easier: Voice only the stops and starts, the same way every time.
harder: Have them shut their eyes and tell you whether the car is moving or still.
olderChild: Shut your eyes and announce each bend to the little one, using only what your body feels.
keywords: [car ride, road trip, bus, journey, vehicles]
