id: alive-once-or-never
title: Is It Alive?
emoji: 🌳
summary: Spot something and decide if it is alive, was once alive, or never was.
description: A cow is alive and a rock never was, but a wooden fence used to be a tree. Players try to stump each other with whatever goes by. The arguments are the best part.
ageMin: 5
ageMax: 7
durationMin: 10
setupMin: 0
difficulty: medium
setting: either
playersMin: 2
playersMax: 5
mess: low
adult: leads
moments: [car, waiting]
skills: [Noticing nature, Sorting and patterns]
benefits:
  - Asking what grows and drinks gets at what living really means.
  - Tricky cases make your child check a thing against a rule.
supplies: []
hazards: [W-car]
steps:
  - Agree on two quiet noises. Pant like a puppy for anything alive, and say "clonk" for anything that never was.
  - Name things you can both see, like a bird, a sign or a bush. Your child answers with the noise.
  - Add a ghostly "oooh" for things that were once alive. Try a wooden fence, a bale of hay or a cotton shirt.
  - Insist that a truck is alive, since it moves and drinks. Let them talk you out of it.
  - Hand over the spotting, and end when they find one that stumps you.
say:
  - Does it grow, or have babies?
  - That bench used to have birds in it.
easier: Keep to alive or not, using animals and buildings.
harder: Find one thing with all three in it, like a person on a wood and metal bench.
olderChild: null
keywords: [living and nonliving, road trip, car ride, science, travel game]
