id: scouts-pace
title: Scout's Pace Message Run
emoji: 👟
summary: Run ten, walk ten, and carry a silly message all the way around the park.
description: Scouts learned to cover long distances by switching between a jog and a walk. Your child will go farther than they expect, with an urgent message to remember.
ageMin: 5
ageMax: 7
durationMin: 35
setupMin: 3
difficulty: medium
setting: outdoor
playersMin: 2
playersMax: 5
mess: low
adult: joins
moments: [energy]
skills: [Running and jumping, Memory]
benefits:
  - Easing off before they are tired teaches a young runner about pacing.
  - Holding on to a message while counting steps stretches memory.
supplies: []
hazards: [W-sun, W-road]
safetyNote: Run only inside the park, clear of bike paths, and bring a drink.
steps:
  - Stroll to a park. Pick four lookout posts well inside it, such as big trees, a few minutes apart.
  - Whisper a message for the first post, such as "Three purple goats need new pajamas."
  - Set off together, jogging for ten slow counts and walking for ten. Let your child call the changes.
  - Salute at the post and have them report the message to it. Rest while they make up its reply.
  - Carry that reply on to the next post in the same way.
  - Sprint the last stretch, then try to recall all four messages as you head home.
say:
  - Easy jog. We should be able to chat.
  - Scout, what is your report?
easier: Jog for five counts and walk for ten, with only two posts.
harder: Jog for thirty counts at a time and keep the walks at ten.
olderChild: null
keywords: [jogging, running, fun run, park, spies]
