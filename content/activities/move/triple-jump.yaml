id: triple-jump
title: Triple Jump
emoji: 🦘
summary: Join a hop, a step and a jump into one long, bounding leap.
description: This Olympic event is a tongue twister for the legs. Your child learns it one piece at a time. When it clicks, three bounds carry them farther than you are tall.
ageMin: 6
ageMax: 7
durationMin: 15
setupMin: 1
difficulty: hard
setting: outdoor
playersMin: 1
playersMax: 4
mess: low
adult: nearby
moments: [energy]
skills: [Running and jumping, Balance, Rhythm and dance]
benefits:
  - Turning each landing into the next takeoff builds springy legs.
  - Coming down on one foot while moving takes quick balance.
  - Three even bounds make a beat that your child can hear.
supplies:
  - materialId: socks
    label: 2 old socks to mark the start and the record
hazards: [W-sun]
safetyNote: Use dry, level grass far from traffic, with sneakers on and one jumper at a time.
steps:
  - Lay one sock on the grass as the start. Have your child stand beside it on their favorite foot.
  - Begin with the hop. They spring forward and land on that same foot.
  - Add the step, a giant stride onto the other foot. Practice those two until there is no pause between them.
  - Add the jump, from that foot onto both. Chant "same, other, both" as they put it all together.
  - Let them lay the second sock beside their landing, and move it whenever they go farther.
  - Hold a final of three tries, then see how many of your steps the record measures.
say:
  - Same, other, both!
  - Your feet got tangled, and you went right back.
easier: Walk through the pattern in slow motion, with very small bounds.
harder: Jog three steps up to the start before the hop.
olderChild: null
keywords: [hop skip and jump, track and field, athletics, olympics, backyard]
