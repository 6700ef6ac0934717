id: pull-pull-pop
title: Pull, Pull, Pop
emoji: 🧦
summary: Tug a dozen socks out of a tissue box, then stuff them back in.
description: This is all the joy of emptying a tissue box, with nothing wasted. A toe peeks out, your child pulls, and there is always another one underneath.
ageMin: 1
ageMax: 2
durationMin: 5
setupMin: 2
difficulty: easy
setting: indoor
playersMin: 1
playersMax: 2
mess: low
adult: nearby
moments: []
skills: [Hand control, Problem solving]
benefits:
  - Holding with one hand and tugging with the other gives each a job.
  - Getting a floppy sock back through the hole takes some figuring out.
supplies:
  - materialId: small-boxes
    label: An empty tissue box, or a sturdy box with a fist-sized hole and no flaps
  - materialId: socks
    label: A dozen clean adult ankle socks or dry washcloths
    alternatives: [washcloth]
hazards: []
safetyNote: Take the box away if your child starts chewing it.
steps:
  - Peel any clear lining out of the opening and throw it away. Stuff the socks in loosely, with the last one poking out.
  - Sit your child on the floor, within your reach. Draw one sock out slowly and say "Pop!"
  - Hand over the box, and call out a pop for each one they find.
  - Call "In they go!" once the box is empty. Any sock they stuff back can be pulled out again.
say:
  - Pull, pull, pop!
  - Another one!
easier: Leave three or four socks hanging halfway out, ready to grab.
harder: Ask your child to push every sock so far in that none shows.
olderChild: Run the reloading station, and sneak socks back in as fast as the little one pulls them out.
keywords:
  [tissue box pull, fine motor, in and out, busy toddler, independent play]
