id: number-machine
title: Number Machine
emoji: 🤖
summary: Feed numbers to a noisy machine and work out what it does to them.
description: In goes three, and with a clank and a whirr, out comes four. In goes six, and out comes seven. When your child cracks the rule, the machine breaks down in style.
ageMin: 6
ageMax: 7
durationMin: 10
setupMin: 0
difficulty: hard
setting: either
playersMin: 2
playersMax: 4
mess: low
adult: joins
moments: [car, cooking, lying-down]
skills: [Sorting and patterns, Counting]
benefits:
  - Finding what stays the same across several tries is spotting a number pattern.
  - Playing the machine means doing sums in their head by choice.
supplies: []
hazards: [W-car, W-kitchen]
steps:
  - Choose a secret rule, such as add one. Ask your child to feed you a number below nine.
  - Gulp, clank and whirr. Announce what went in and what came out, in a robot voice.
  - Take three more numbers, then ask them to predict the next result.
  - Splutter to a halt when they name the rule. Restart with a new one, like add two or take away one.
  - Let your child be the last machine, and think aloud as you crack it.
say:
  - Five in. Clonk, bzzt. Seven out.
  - Error! Clever child detected!
easier: Feed in one, two and three in order, so the rule stands out.
harder: Double each number, or give back whatever it needs to make ten.
olderChild: null
keywords: [function machine, mental math, robots, adding, travel game]
