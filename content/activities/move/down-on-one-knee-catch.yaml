id: down-on-one-knee-catch
title: Down on One Knee Catch
emoji: 🤲
summary: Play catch where each drop sinks you lower and each catch lifts you back up.
description: A miss is the funny part of this playground classic. You sink to one knee, then two, then your bottom, and there is always a way back.
ageMin: 4
ageMax: 7
durationMin: 10
setupMin: 0
difficulty: medium
setting: either
playersMin: 2
playersMax: 6
mess: low
adult: joins
moments: []
skills: [Throwing and catching, Balance]
benefits:
  - Lots of friendly throws teach hands to meet the ball.
  - Reaching from one knee keeps the body working to stay upright.
supplies:
  - materialId: soft-ball
    label: A large soft ball
hazards: [W-space]
steps:
  - Stand two big steps apart. Ask your child to hold their arms out like a basket and watch the ball.
  - Lob it underhand toward their tummy, and have them send it back.
  - Fumble one yourself to show the rule. One drop means one knee down, the next means both, and the third means sit.
  - Rise one level with every catch. A wild throw counts against nobody.
  - Play until you are both standing and have made five catches in a row.
say:
  - Oops! Down on one knee I go.
  - You watched it all the way in.
easier: Let the ball bounce once on its way to them.
harder: Move five steps apart and catch with hands only, away from the chest.
olderChild: null
keywords: [playing catch, throw and catch, ball games, backyard]
