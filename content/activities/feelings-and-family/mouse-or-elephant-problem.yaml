id: mouse-or-elephant-problem
title: Mouse or Elephant Problem?
emoji: 🐘
summary: Hear about a disaster and decide whether it is mouse, dog or elephant sized.
description: You wail over a bent cracker and shrug at a dragon on the roof. Your child has to set you straight. Afterward, the family has a friendly way to size up real troubles.
ageMin: 4
ageMax: 7
durationMin: 10
setupMin: 0
difficulty: medium
setting: either
playersMin: 2
playersMax: 5
mess: low
adult: leads
moments: [car, lying-down]
skills: [Feelings and calming, Problem solving]
benefits:
  - Sizing up pretend troubles helps your child pause before a real one.
  - Each case ends with thinking of what to do or who to ask.
supplies: []
hazards: [W-car]
steps:
  - Teach your child the three sizes of problem. A mouse is easy to fix, a dog needs help, and an elephant is an emergency.
  - Announce with deep despair that your sleeve is slightly damp. They answer with a squeak, a woof or a trumpet.
  - Mention calmly that a volcano has come up in the bedroom. Let them correct you, and ask what you should do.
  - Mix in true-to-life ones, like being left out of a game. Any size they choose is worth hearing about.
  - Have them invent troubles for you, and finish with the tiniest problem anyone can think of.
say:
  - How big is this one?
  - Even a mouse can feel huge when you're tired.
easier: Use only mouse and elephant, with very obvious examples.
harder: Ask how a mouse problem could grow into an elephant, and how to stop it early.
olderChild: null
keywords:
  [size of the problem, big feelings, resilience, frustration, road trip]
