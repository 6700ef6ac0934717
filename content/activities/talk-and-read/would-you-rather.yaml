id: would-you-rather
title: Would You Rather
emoji: 🤔
summary: Offer two silly choices and ask why.
description: A tail or a trunk? There is no wrong answer, and the reasons show you how your child thinks.
ageMin: 3
ageMax: 7
durationMin: 10
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 6
mess: low
adult: joins
moments: [car, waiting, cooking, lying-down]
skills: [Talking and listening, Imagination]
benefits:
  - Defending a choice gets your child using the word "because."
  - Each option has to be pictured before it can be picked.
supplies: []
hazards: [W-car, W-kitchen]
steps:
  - Ask, "Would you rather have a pet dragon or a pet unicorn?"
  - Hear your child's reason, then give your own pick.
  - Add a catch and see if they switch. "The unicorn snores all night."
  - Take turns asking. Try tiny or huge, a tree house or a submarine, and a tail or a trunk.
  - Sum up the strange life they have chosen, all in one breath.
say:
  - I never thought of that reason.
  - Are you sure? It's a very smelly dragon.
easier: Offer two things your child knows well, and skip the why.
harder: Pick opposite sides and have your child try to change your mind.
olderChild: null
keywords:
  [
    this or that,
    silly questions,
    conversation starters,
    road trip,
    dinner table,
    unicorns,
  ]
