id: pull-pull-pop
title: Pull, Pull, Pop
emoji: 🧻
summary: Tug washcloths out of cardboard tubes, then poke them back in.
description: This is all the joy of emptying a tissue box, and you can reload it. A corner peeks out, your child pulls, and the cloth just keeps coming.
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
moments: [cooking]
skills: [Hand control, Problem solving]
benefits:
  - Holding with one hand and tugging with the other gives each a job.
  - Getting a cloth back inside takes some figuring out.
supplies:
  - materialId: cardboard-tubes
    label: 4 clean cardboard tubes
  - materialId: washcloth
    label: 4 thin, dry washcloths
    alternatives: [socks]
hazards: [W-kitchen]
safetyNote: Take a tube away if your child starts chewing it.
steps:
  - Stuff a cloth loosely into each tube, with a good handful poking out.
  - Sit your child on the floor in clear view. Draw one cloth out slowly and say "Pop!" as it comes free.
  - Hand over the rest, and call out a pop for each one they manage.
  - Reload when your hands are free, letting your child help poke. End by tucking every cloth inside for a nap.
say:
  - Pull, pull, pop!
  - Another one!
easier: Let half of each cloth hang out, so a shake is enough.
harder: Push the cloth right inside, so your child has to poke it through first.
olderChild: Run the reloading station, and stuff each tube again as fast as the little one empties it.
keywords:
  [tissue box pull, fine motor, toilet rolls, busy toddler, independent play]
