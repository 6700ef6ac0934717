id: watch-the-trucks-go-by
title: Watch the Trucks Go By
emoji: 🚚
summary: Find a safe seat and give every passing bus and truck its own noise.
description: To a toddler, traffic is a parade that never ends. The same few words come around again and again, each with a big, loud example.
ageMin: 1
ageMax: 3
durationMin: 15
setupMin: 2
difficulty: easy
setting: outdoor
playersMin: 2
playersMax: 3
mess: low
adult: joins
moments: []
skills: [Talking and listening, Sounds and letters]
benefits:
  - Words sink in when they name what your child is already staring at.
  - Engine and brake noises are speech sounds in disguise.
supplies: []
hazards: [W-road, W-sun]
safetyNote: Keep your child buckled in a stroller or held on your lap. Move on if it is loud or smoky.
steps:
  - Settle well back from the traffic, such as on a bench inside a park fence. A view of a digger is a bonus.
  - Follow your child's gaze and name what they see, with its noise. "Bus! Psshh. Truck! Rrrum."
  - Wave as each one drives off and say "Gone!" When the next appears, gasp and let your child speak first.
  - Wait for one last big one, then rumble home like it.
say:
  - Big truck!
  - Bye-bye, bus.
easier: Use one sound, "brrm," for everything with wheels.
harder: Wonder together what each truck is carrying and who is waiting for it.
olderChild: Sit close with your eyes shut, and tell the little one what is coming from its sound alone.
keywords: [diggers, lorries, buses, garbage truck, vehicles, first words]
