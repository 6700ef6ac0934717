id: hats-on-hats-off
title: Hats On, Hats Off
emoji: 👒
summary: Pop cup hats on a family of cardboard tubes who keep sneezing them off.
description: A tube is a person and a cup is a hat. Two pieces are just enough for a new builder to pull apart and fit together again.
ageMin: 1
ageMax: 3
durationMin: 5
setupMin: 1
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 3
mess: low
adult: joins
moments: []
skills: [Building, Hand control]
benefits:
  - Taking a thing apart shows your child how it was put together.
  - Turning a cup upside down over a tube takes a clever twist of the wrist.
supplies:
  - materialId: cardboard-tubes
    label: 3 clean cardboard tubes
  - materialId: plastic-cups
    label: 3 light, sturdy plastic cups, shorter than the tubes
hazards: []
safetyNote: Swap out any tube that gets chewed or soggy.
steps:
  - Stand the tubes on a hard floor and drop an upside-down cup over each. Let your child pull off all three hats.
  - Hold one tube upright and make it shiver. Hand your child a cup, and move the tube under it as they aim.
  - Make the tube sneeze so its hat hops off onto the floor. Wait for your child to put it back.
  - Dress all three again together, then let your child topple the whole family into bed.
say:
  - Hat on. Plop!
  - Ah, ah, choo!
easier: Put the hats on yourself, so your child only has to lift them off.
harder: Let your child put a hat on each standing tube without knocking it over.
olderChild: Balance a second tube and cup on top of the first, and let the little one topple your giant.
keywords: [stacking cups, toilet rolls, fine motor, on and off, tube people]
