id: toddler-led-park-wander
title: Toddler-Led Park Wander
emoji: 🌳
summary: Go to the park with no goal and let your child pick every bump and slope.
description: To a new mover, lumpy grass and tree roots are a whole gym. Three short wanders, with long rests between, fill an easy morning out.
ageMin: 1
ageMax: 3
durationMin: 70
setupMin: 5
long: outing
difficulty: easy
setting: outdoor
playersMin: 2
playersMax: 4
mess: low
adult: joins
moments: [energy]
skills: [Balance, Noticing nature]
benefits:
  - Uneven ground trains ankles and hips in ways a flat floor cannot.
  - Going at their own pace leaves time to spot ants and birds.
supplies: []
hazards: [W-sun, W-road, W-nature]
safetyNote: Choose a spot far from traffic and open water, and stay close enough to stop a hand reaching the mouth.
steps:
  - Travel to a park and check a patch of grass for litter. Set your child down and follow them for ten minutes.
  - Rest in the shade, then carry them to a gentle slope. Stay just below as they crawl or toddle up and down.
  - Take another long break. Find tree roots or a path edge to cross, as many times as they like.
  - Go back to the spot they liked best for one more try, then head home.
say:
  - Which way?
  - Big bump!
  - I'm coming too.
easier: Sit on the grass as home base and let them crawl out and back.
harder: Try the same slope sideways, then on tiptoe.
olderChild: Scout a few steps ahead for the next good bump, and show your best way over it.
keywords: [park, toddler walk, fresh air, morning out, learning to walk]
