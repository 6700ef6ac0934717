id: park-golf
title: Park Golf
emoji: ⛳
summary: Pick a faraway tree and see how few throws it takes to hit it.
description: There are no clubs, and any park is a course. Nine holes carry you a long way without anyone noticing that they went for a walk.
ageMin: 5
ageMax: 7
durationMin: 60
setupMin: 5
long: outing
difficulty: medium
setting: outdoor
playersMin: 2
playersMax: 5
mess: low
adult: joins
moments: [energy]
skills: [Throwing and catching, Counting]
benefits:
  - Each hole needs both a long overhand throw and a gentle underhand one.
  - Guessing the throws, then tallying them, builds a feel for numbers.
supplies:
  - materialId: socks
    label: A balled pair of bright old socks for each player
hazards: [W-sun, W-road]
safetyNote: Lay out holes away from traffic, open water and picnics. Leave any ball that lodges up high.
steps:
  - Walk to a park with your sock balls in a pocket. Choose a tree trunk about 30 big steps off as the first hole.
  - Ask your child to guess how many throws they will need. Then you each throw once.
  - Run to where your own ball stopped and throw from there. Keep count until it hits the trunk.
  - Use your weaker arm to keep things even. Whoever took more throws chooses the next target.
  - Take a long break after five holes. Make the last four tricky, such as around a bush or under an empty bench.
  - Set the ninth close enough for a hole in one, and stay until somebody gets it.
say:
  - Is this a big throw or a gentle one?
  - One fewer than you guessed!
easier: Play as a team, both throwing from wherever the better ball landed.
harder: Treat paths as traps that add one throw to the score.
olderChild: null
keywords: [disc golf, mini golf, day out, weekend, target practice]
