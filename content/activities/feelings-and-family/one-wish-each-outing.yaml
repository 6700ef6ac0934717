id: one-wish-each-outing
title: One Wish Each Outing
emoji: 🧭
summary: Your child collects a small wish from everyone and plans a trip that grants them all.
description: One person wants the playground and another just wants to sit in peace. Your child is the wish keeper, who must fit it all in. Nobody goes home until every wish has come true.
ageMin: 5
ageMax: 7
durationMin: 90
setupMin: 5
long: outing
difficulty: hard
setting: outdoor
playersMin: 2
playersMax: 5
mess: low
adult: joins
moments: []
skills: [Playing together, Problem solving]
benefits:
  - Joining in with someone else's choice is real give and take.
  - Fitting several wishes into one route calls for a plan.
supplies: []
hazards: [W-sun, W-road]
steps:
  - Have your child ask each person for one wish that is free and within walking distance. With two of you, take two each.
  - Help them choose a sensible order. Ask what is closest, and who will find it hardest to wait.
  - Let them check the weather and tell everyone what to wear. Set off together.
  - Give each wish about fifteen minutes. Everyone joins in properly, even if it is not their thing.
  - Have the wish keeper ask the wisher if it has come true, then declare it granted.
  - Hold a huddle if something is closed or someone is tired. Let your child suggest the swap.
  - Head home, each telling what you liked about another person's wish.
say:
  - Whose wish is next, wish keeper?
  - You waited through mine, and that meant a lot.
easier: Keep all the wishes inside one familiar park.
harder: Have them guess each person's wish in advance and plan the trip as a surprise.
olderChild: null
keywords: [family day out, weekend, taking turns, family walk, yes day]
