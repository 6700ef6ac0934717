id: jump-rope
title: Jump Rope
emoji: ➰
summary: Get from the first flip of the rope to a run of jumps, in four stages.
description: Skipping is hard because hands and feet must agree. Learning each part alone makes it click sooner, and the first three in a row feel wonderful.
ageMin: 7
ageMax: 7
durationMin: 15
setupMin: 1
difficulty: hard
setting: outdoor
playersMin: 1
playersMax: 3
mess: low
adult: nearby
moments: [energy]
skills: [Running and jumping, Rhythm and dance]
benefits:
  - Small, repeated bounces build springy legs and stamina.
  - Matching each jump to the slap of the rope is keeping a beat.
supplies:
  - materialId: string
    label: A jump rope, or 2 m (7 feet) of heavy cord (yarn is too light)
hazards: [W-sun]
safetyNote: Use flat, dry ground where no cars can come, with everyone else three steps clear.
steps:
  - Have your child stand on the middle of the rope. Knot the ends shorter until they reach the armpits.
  - Start with feet only. They lay the rope down and do ten low bounces on their toes.
  - Try hands only. They hold both ends in one fist and twirl it beside them, listening for the slap.
  - Move on to toe traps. With an end in each hand, they flip it from behind and pin it under their toes.
  - Swap the trap for a jump, just as the rope hits the ground. Stop and reset after each one.
  - Link two jumps, then three, and remember today's best for next time.
say:
  - Turn first, then jump.
  - Tiny jumps are all it takes.
easier: Flip the rope over, let it lie still, and then jump across it.
harder: Jog forward while turning, stepping over with one foot at a time.
olderChild: null
keywords: [skipping rope, skipping, playground games, recess]
