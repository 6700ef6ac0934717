id: ampe
title: Ampe
emoji: 👏
summary: Clap, jump and shoot out a foot in this quick-fire game from Ghana.
description: Ampe is a guessing game played with the legs. You both land with one foot forward, and a glance down tells you who scored.
ageMin: 6
ageMax: 7
durationMin: 10
setupMin: 0
difficulty: hard
setting: either
playersMin: 2
playersMax: 6
mess: low
adult: joins
moments: [energy]
skills: [Running and jumping, Rhythm and dance]
benefits:
  - Changing foot position in midair makes jumping more skillful.
  - Taking off at the same instant means sharing one beat.
supplies: []
hazards: [W-space]
steps:
  - Face your child from two big steps away, so your feet cannot meet.
  - Practice the beat together. Clap and jump once, then clap and jump again, landing with one foot pushed forward.
  - Look at the two front feet. If they are on the same side, like a reflection, your child scores.
  - Take the point yourself if the feet are on opposite sides. Go right into the next jump.
  - Play to ten, then trade scoring rules or bring in the next player.
say:
  - Clap, jump, clap, foot!
  - You knew which one I'd pick.
easier: Clap three times on the spot, then just step a foot out.
harder: Keep bouncing with no pause, calling the score in the air.
olderChild: null
keywords: [ghana, african games, clapping, jumping, playground games]
