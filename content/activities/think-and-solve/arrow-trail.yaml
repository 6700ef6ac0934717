id: arrow-trail
title: Arrow Trail
emoji: ➡️
summary: Lay stick arrows through a park, then track them to a hidden prize.
description: Polish children play a tracking game like this, called Podchody. You learn the signs, follow each other's short trails and then mark a long one to lead you back.
ageMin: 4
ageMax: 7
durationMin: 60
setupMin: 5
long: outing
difficulty: medium
setting: outdoor
playersMin: 2
playersMax: 6
mess: low
adult: joins
moments: []
skills: [Problem solving, Focus and self-control, Noticing nature]
benefits:
  - Placing a sign means thinking about what the tracker will need.
  - Scanning for the next arrow holds attention over a long stretch.
  - Eyes on the ground find plenty of other small wonders.
supplies:
  - materialId: sticks
    label: About 30 short fallen sticks, gathered there
  - materialId: socks
    label: A bright sock for the prize
hazards: [W-sun, W-road, W-hunt]
safetyNote: Stay where you can always see your child, away from open water. Walk when carrying sticks.
steps:
  - Go to a park with trees and gather sticks. Practice making an arrow for "this way" and an X for "wrong way."
  - Have your child sit and face away, in your view. Lay six arrows, five steps apart, and tuck the sock near the last.
  - Let them track it down. Then pretend not to watch as they lay a trail for you.
  - Play again with a trail that splits, where one branch ends in an X. Take a rest afterward.
  - Leave the sock there and explore together for ten minutes. At every turn, place an arrow pointing back the way you came.
  - Have your child follow the signs back to the sock, scattering each one as you pass.
say:
  - No sign here. Let's go back to the last.
  - Sharp eyes, tracker!
easier: Put the arrows so close that each can be seen from the one before.
harder: Invent extra signs, such as a square that means search within three steps.
olderChild: null
keywords: [podchody, poland, tracking, woods, forest school, day out]
