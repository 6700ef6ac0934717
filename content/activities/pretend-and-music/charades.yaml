id: charades
title: Charades
emoji: 🤫
summary: Act something out with no words until someone guesses it.
description: This version needs no reading and no teams. The actor thinks of something and shows it in silence. Wild wrong guesses are half the fun, because the actor isn't allowed to argue.
ageMin: 4
ageMax: 7
durationMin: 15
setupMin: 0
difficulty: medium
setting: either
playersMin: 2
playersMax: 8
mess: low
adult: joins
moments: []
skills: [Imagination, Focus and self-control]
benefits:
  - Picking the one move that gives an idea away is the core of acting.
  - Staying silent through wrong guesses takes willpower.
supplies: []
hazards: [W-space]
steps:
  - Choose a topic together, such as jobs, sports or things we do in the morning.
  - Go first with an easy one, like brushing your teeth. Let your child call out guesses.
  - Touch your nose when they get it, then give them the stage.
  - Offer three ideas if they are stuck, to pick from in secret. Try swimming, walking a dog or flying a kite.
  - Take turns until you have guessed ten between you.
say:
  - Are you wrestling an octopus?
  - Show me what happens next.
easier: Allow sound effects.
harder: Act two things at once, like a penguin baking or a robot at the dentist.
olderChild: null
keywords: [mime, acting game, guessing game, party games, family game night]
