id: worm-charming
title: Worm Charming
emoji: 🐛
summary: After rain, drum on the grass with your feet and see if the worms come up.
description: Gulls patter their feet to bring worms to the surface, and in England people hold contests at it. Your child tries out their own style. Worms do not always answer, but a mild, damp day gives the best chance.
ageMin: 3
ageMax: 7
durationMin: 15
setupMin: 0
difficulty: medium
setting: outdoor
weather: rain
playersMin: 2
playersMax: 6
mess: medium
adult: joins
moments: [energy]
skills: [Noticing nature, Rhythm and dance]
benefits:
  - Your child learns that a lawn has a busy world beneath it.
  - Keeping up a fast, even patter is a workout in steady beat.
supplies: []
hazards: [W-sun, W-nature]
safetyNote: Check the patch for ant nests and animal droppings before you start.
steps:
  - Search soft, damp grass for tiny curly heaps of earth. Worms leave those, so claim that patch.
  - Patter on the spot together with quick little steps, for as long as a song. Keep the beat steady.
  - Step back, crouch, and part the grass all around. Look for a shiny pink tip.
  - Try heel bounces or drumming hands for two more rounds. If nobody comes up, peek under damp leaf litter yourself.
  - Watch any worm stretch and shrink, without pulling it. Shade it with grass and tiptoe away.
say:
  - Worms have no ears. They feel us dancing.
  - Which end do you think is the head?
easier: Hold hands and stomp in short bursts, with a look after each.
harder: Charm a shady patch and an open one for equal time, and compare the results.
olderChild: null
keywords: [worms, minibeasts, after rain, garden, forest school]
