id: knock-knock-jokes
title: Knock-Knock Jokes
emoji: 🚪
summary: Learn three old jokes, then invent some terrible new ones.
description: Having a joke ready to tell is a real power when you are small. Homemade ones rarely make sense, which somehow makes them better.
ageMin: 5
ageMax: 7
durationMin: 10
setupMin: 0
difficulty: medium
setting: either
playersMin: 2
playersMax: 5
mess: low
adult: leads
moments: [car, waiting, cooking]
skills: [Sounds and letters, Talking and listening]
benefits:
  - Getting a pun means hearing one word hidden inside another.
  - The set lines teach timing and waiting for a reply.
supplies: []
hazards: [W-car, W-kitchen]
steps:
  - Say "Knock, knock," and coach your child to ask who's there.
  - Answer "Boo." When they ask "Boo who?" say, "Don't cry, it's only me!"
  - Knock as "Lettuce," ending with "Lettuce in, it's cold!" Then be "Tank," ending with "You're welcome."
  - Have your child tell all three back to you. Laugh as if they were new.
  - Invent more from names that sound like other words. Start with "Olive you," "Justin time" or "Anita hug."
  - Choose the best one, and decide who will hear it next.
say:
  - Say it slowly. What else does it sound like?
  - That is so bad that I love it.
easier: Learn just the Boo joke, and swap parts until it flows.
harder: Be the interrupting cow, and moo before the other person can finish asking.
olderChild: null
keywords: [jokes, puns, funny, comedy, word play, road trip]
