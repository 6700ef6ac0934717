id: posting-box
title: Posting Box
emoji: 📮
summary: Turn big lids until they slip through a slot and land with a clack.
description: A lid will not go in flat, but on its edge it vanishes. Toddlers will repeat that discovery for about as long as it takes you to chop an onion.
ageMin: 1
ageMax: 2
durationMin: 10
setupMin: 2
difficulty: easy
setting: indoor
playersMin: 1
playersMax: 2
mess: low
adult: nearby
moments: [cooking]
skills: [Problem solving, Hand control]
benefits:
  - Trying a new angle when pushing fails is early problem solving.
  - Lining up with the slot trains a neat turn of the hand.
supplies:
  - materialId: small-boxes
    label: A long, empty tissue box, with all of its clear liner pulled off
  - materialId: food-containers
    label: 5 one-piece tub lids, each about 9 cm (3.5 inches) across
hazards: [W-kitchen]
safetyNote: Take the box away if it gets chewed soft.
steps:
  - Check that the lids slip through the slot on their edges. Open one end of the box as a door for getting them out.
  - Set it on the floor in a corner you can see. Let your child watch you drop in the first lid.
  - Spread the rest beside them and give them time to fumble. Add a thank-you when you hear one land.
  - Show them how to tip out the mail and start over. Leave the last batch inside for next time.
say:
  - Turn it.
  - Clack! Gone!
  - More mail!
easier: Rest a lid halfway into the slot, so one pat sends it down.
harder: Lay the box on its side, so the lids have to slide in sideways.
olderChild: Be the mail carrier who empties the box and delivers each lid back with a knock.
keywords: [mailbox, post box, montessori, independent play, fine motor]
