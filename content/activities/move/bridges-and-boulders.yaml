id: bridges-and-boulders
title: Bridges and Boulders
emoji: 🌉
summary: Make a shape with your body, and your child races under it or around it.
description: A bridge means scoot under, and a boulder means run around. The bridge is old and creaky, so there is no time to dawdle.
ageMin: 3
ageMax: 5
durationMin: 10
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 4
mess: low
adult: joins
moments: [energy]
skills: [Balance, Running and jumping]
benefits:
  - Holding a bridge of their own strengthens arms and middle.
  - Getting from the floor to a run and back makes a nimble mover.
supplies: []
hazards: [W-space]
safetyNote: Look to see that everyone is clear before you change shape.
steps:
  - Get on your hands and knees and call "bridge." Have your child wriggle under your tummy.
  - Sit back on your heels once they are out, curl up and call "boulder." They run one full circle around you.
  - Switch shapes in any order. Let the bridge creak and tremble while they hurry through, but always stay up.
  - Trade jobs. Send your arm through their bridge like a boat, and crawl around their boulder.
  - End as two boulders side by side, catching your breath.
say:
  - Hurry, this bridge is getting creaky!
  - You made it just in time.
easier: Build only bridges, and keep them up as long as it takes.
harder: Change shape without a word, so they have to watch.
olderChild: Stand with your legs wide as a toll bridge, and charge the little one a high five to crawl through.
keywords: [over and under, body shapes, crawling, rainy day]
