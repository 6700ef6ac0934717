id: ball-up-the-hill
title: Ball Up the Hill
emoji: ⛰️
summary: Shove a ball up a grassy slope and the hill sends it right back.
description: A small hill never gets tired of playing ball. Your child pushes it away, watches it slow down, and gets ready as it comes trundling home.
ageMin: 1
ageMax: 3
durationMin: 10
setupMin: 1
difficulty: easy
setting: outdoor
playersMin: 2
playersMax: 4
mess: low
adult: joins
moments: [energy]
skills: [Throwing and catching, Experimenting]
benefits:
  - Getting in front of a rolling ball is the first half of a catch.
  - Soft and hard pushes show what makes it travel farther.
supplies:
  - materialId: soft-ball
    label: A large, light ball
hazards: [W-sun, W-nature]
safetyNote: Pick a slope that ends in flat, open grass, well away from traffic and water.
steps:
  - Find a gentle slope with short grass. Kneel at the bottom with your child in front of you, facing uphill.
  - Roll the ball about three steps up. Open your arms around theirs and trap it together when it returns.
  - Let them shove or throw it next. When it gets past you both, crawl or toddle after it.
  - Carry it to the top together for one last, long roll, and wave as it goes.
say:
  - Up, up, up.
  - It's coming back!
  - Got it!
easier: Keep them on your lap and do the uphill push yourself.
harder: Have them kick it up the slope and stop it with one foot.
olderChild: Stand partway up and try to stop the ball at its very highest point, then let it go.
keywords: [park, ball games, slope, rolling]
