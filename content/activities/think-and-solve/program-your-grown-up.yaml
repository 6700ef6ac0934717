id: program-your-grown-up
title: Program Your Grown-Up
emoji: 🤖
summary: You are a robot who knows three commands, and your child must steer you.
description: The robot does just what it is told, even if that means marching on the spot against a wall. Finding and fixing the mistake is real coding, with no screen.
ageMin: 4
ageMax: 7
durationMin: 15
setupMin: 0
difficulty: medium
setting: either
playersMin: 2
playersMax: 3
mess: low
adult: joins
moments: []
skills: [Problem solving, Counting]
benefits:
  - Breaking a trip into small orders, then fixing them, is how programmers think.
  - Judging three steps or five links numbers to distance.
supplies: []
hazards: [W-space]
steps:
  - Power up and teach your three commands. They are "step" with a number, "turn" with a pointing finger, and "grab."
  - Have your child choose something across the room for you to fetch.
  - Obey each order exactly. Make just a quarter turn the way they point, and grab thin air if you are not quite there.
  - Announce an error when something is in your way, or when they use a word you do not know.
  - Ask for two or three orders at once on the next job. Move only when they press your nose.
  - Run low on power at last, and have them steer you to the sofa to recharge.
say:
  - Robot does not know that word.
  - Error. Wall found. Awaiting orders.
easier: Start with a target straight ahead, so no turns are needed.
harder: Have them give the whole program before you start, saying left or right for turns.
olderChild: null
keywords: [robots, unplugged coding, stem, directions]
