id: sleepy-pedals
title: Sleepy Pedals
emoji: 🚲
summary: Pedal your child's legs on a make-believe ride that coasts to a stop.
description: Your child lies back and pushes their feet against your hands. The ride starts brisk and gets slower with every turn, using up the last kicks of the day.
ageMin: 1
ageMax: 3
durationMin: 5
setupMin: 0
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 2
mess: low
adult: leads
moments: [bedtime]
skills: [Balance, Feelings and calming]
benefits:
  - Bringing their knees back to the middle works the tummy muscles that keep them steady.
  - A beat that keeps slowing helps a busy body settle.
supplies: []
hazards: []
safetyNote: Follow the way their legs want to bend, and let go if they stiffen or roll away.
steps:
  - Lay your child face up on a carpet. Kneel at their feet and cup a heel in each palm.
  - Pedal their legs in small circles for ten turns. Name someone they love as you ride past.
  - Lean into a bend by tipping both knees a little to one side. Wait for them to come back, then lean the other way.
  - Coast home, each turn slower and your voice softer. Lower both feet and hold them still for a breath.
say:
  - Round and round.
  - Slow, slow.
  - Home now.
easier: Pedal with your child leaning back against your chest.
harder: Take your hands away and let them pedal the air as slowly as they can.
olderChild: Lie alongside and pedal at the same speed, whispering what you pass on the way home.
keywords: [bicycle legs, wind down, calm, baby exercise]
