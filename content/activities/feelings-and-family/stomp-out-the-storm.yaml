id: stomp-out-the-storm
title: Stomp Out the Storm
emoji: ⛈️
summary: Act out a grumpy feeling as a storm that builds, booms and blows over.
description: Anger feels huge to a small child, and it helps to know that it ends. You rumble and thunder side by side until the sun comes out. Learn it on a good day first.
ageMin: 2
ageMax: 5
durationMin: 5
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 6
mess: low
adult: leads
moments: [energy]
skills: [Feelings and calming, Rhythm and dance]
benefits:
  - Your child rehearses a way to be mad that hurts nobody.
  - Going from heavy stomps to light taps explores loud and soft movement.
supplies: []
hazards: [W-space]
steps:
  - Frown, hunch up, and tell your child that a grumpy cloud is coming. Rumble together, low and growly.
  - Stomp around the room as the thunder, as hard as you both like. Shout "boom" with each step.
  - Slow down into rain, patting your legs more and more lightly.
  - Blow the cloud away with three long puffs. Check whether any is left, and storm again if so.
  - Raise your arms into a big round sun, then bring them down around your child.
say:
  - I feel mad! Boom, boom!
  - Storms always pass.
  - Is your sun out yet?
easier: Hold your child on your lap and drum the storm with your own feet.
harder: Ask what their inside weather is right now, and act that out.
olderChild: Be the lightning, and give one big clap to start each round of the little one's thunder.
keywords: [anger, tantrum, big feelings, calm down, weather]
