id: sofa-cruise
title: Sofa Cruise
emoji: 🛋️
summary: Line up teddies along the seat for your child to sidestep to and topple.
description: Each teddy sits one small step farther along the sofa. New standers will work hard for the joy of flinging the next one overboard.
ageMin: 1
ageMax: 1
durationMin: 5
setupMin: 1
difficulty: medium
setting: indoor
playersMin: 2
playersMax: 2
mess: low
adult: joins
moments: []
skills: [Balance, Throwing and catching]
benefits:
  - Stepping sideways shifts weight from foot to foot, just as walking will.
  - Flinging a teddy is early practice at letting go on purpose.
supplies:
  - materialId: stuffed-animals
    label: 3 stuffed animals
hazards: [W-space]
steps:
  - Space the three animals along the front edge of a sofa seat, about a forearm apart.
  - Stand your child on the floor at one end, holding the seat. Kneel right behind them.
  - Make the nearest animal wiggle until they step over and grab it. Squeal for it when it hits the floor.
  - Work along the row, then let them squat to rescue one for a cuddle.
say:
  - Step, step.
  - Whee, down!
  - Next one!
easier: Lay the animals along the floor for a child who would rather crawl.
harder: Hold the last animal two steps out from the sofa, so they let go to reach it.
olderChild: Give each animal a squeaky voice that begs the little one to come closer.
keywords: [cruising, learning to walk, first steps, baby games]
