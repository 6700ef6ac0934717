id: does-it-fly
title: Does It Fly?
emoji: 🕊️
summary: Raise your finger for things that fly, and keep it down for cows.
description: In India and Pakistan this is Chidiya Udd, which means "fly, bird." The caller's finger goes up every time, and it is very hard not to follow.
ageMin: 4
ageMax: 7
durationMin: 5
setupMin: 0
difficulty: medium
setting: either
playersMin: 2
playersMax: 6
mess: low
adult: leads
moments: [waiting]
skills: [Focus and self-control, Sorting and patterns]
benefits:
  - Trusting their ears over your finger means overruling the urge to copy.
  - Each call is a split-second sort into fliers and the rest.
supplies: []
hazards: []
safetyNote: Move hot drinks aside, because whole hands tend to take off.
steps:
  - Rest one pointer finger each on the table or on a knee.
  - Call out "Birds fly! Bees fly! Helicopters fly!" You and your child raise your fingers for each one.
  - Slip in "Cows fly!" and raise your own finger anyway. Your child's should stay down.
  - Ask anyone who is fooled to make the sound of that thing flying. Then pick up the pace.
  - Change callers every ten calls, and end by landing all fingers in a heap.
say:
  - Owls fly! Rockets fly! Pancakes fly!
  - I saw that finger twitch.
easier: Go slowly, and keep your own finger honest.
harder: Throw in tricky ones, like penguins, bats and ostriches.
olderChild: null
keywords: [chidiya udd, india, ducks fly, restaurant, birds]
