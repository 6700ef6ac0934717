id: honk-for-trucks
title: Honk for Trucks
emoji: 🚚
summary: Honk when a truck goes by, and keep your lips zipped for everything else.
description: The honk is ready, but here comes a car, and another car. Holding it in until a truck finally appears makes it twice as loud.
ageMin: 2
ageMax: 5
durationMin: 10
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 4
mess: low
adult: leads
moments: [car]
skills: [Focus and self-control, Sorting and patterns]
benefits:
  - Letting the wrong ones pass in silence exercises the brain's brakes.
  - Deciding what counts as a truck is sorting by eye.
supplies: []
hazards: [W-car]
safetyNote: Tell the driver before the honking starts.
steps:
  - Check what your child can see from their seat. If there are no trucks, pick something else tall, like signs or bridges.
  - Call "Honk, honk!" together at the first two that pass.
  - Whisper "not a truck" for everything else, and leave the next honk to them.
  - Honk at a tree by mistake now and then, so they can set you straight.
  - Agree that the next really big one gets a long goodbye honk.
say:
  - Not yet, not yet.
  - You saw it before I did!
easier: Give a warning when one is coming, and take a big breath together.
harder: Keep the honk for trucks and add a ding for buses, then swap the two sounds.
olderChild: Take on motorcycles and vans, with a different noise for each, and leave trucks to the little one.
keywords: [car games, road trip, lorries, vehicles, spotting]
