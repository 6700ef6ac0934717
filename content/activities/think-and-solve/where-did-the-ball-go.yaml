id: where-did-the-ball-go
title: Where Did the Ball Go?
emoji: 🔴
summary: A ball rolls out of sight behind the cushions, and your child hurries to meet it.
description: At first, toddlers search where the ball disappeared. After a few rolls they start heading for the other end, and they are thrilled to be right.
ageMin: 1
ageMax: 2
durationMin: 5
setupMin: 2
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 3
mess: low
adult: leads
moments: [energy]
skills: [Problem solving, Memory]
benefits:
  - Going to where the ball will be is a real prediction.
  - Each roll draws on what happened the time before.
supplies:
  - materialId: soft-ball
    label: A soft ball, lower than the cushions
  - materialId: cushions
    label: 2 thick sofa cushions that stand on edge
    alternatives: [large-box]
hazards: [W-space]
steps:
  - Stand the cushions on edge, end to end, on a carpet. Leave a lane for the ball between them and a wall.
  - Sit at one end and steady them, with your child out in front. Show the ball, then roll it slowly down the lane.
  - Look puzzled until it pops out. Let them crawl or run to get it and bring it back.
  - Pause before each new roll, to see if they set off early. Let them send the last one through themselves.
say:
  - Bye-bye, ball.
  - Where is it?
  - You knew!
easier: Use one cushion, so the ball is gone for only a blink.
harder: Now and then roll so softly that it stops while out of sight.
olderChild: Kneel at the far end, and now and then send the ball back the way it came for a surprise.
keywords: [baby games, ball games, crawling, fetch]
