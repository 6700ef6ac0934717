id: lead-the-way
title: Lead the Way
emoji: 🧭
summary: You have forgotten how to get to the park, so your child must guide you.
description: Children often know a familiar route far better than anyone guesses. You hold hands and look baffled, and they make the call at every corner.
ageMin: 3
ageMax: 7
durationMin: 40
setupMin: 3
long: outing
difficulty: medium
setting: outdoor
playersMin: 2
playersMax: 3
mess: low
adult: joins
moments: []
skills: [Memory, Problem solving]
benefits:
  - Recalling what comes after the blue door builds a map in the mind.
  - Noticing a wrong turn and fixing it grows confidence.
supplies: []
hazards: [W-road, W-sun]
safetyNote: Your child picks the direction, but you always decide where and when to cross.
steps:
  - Name a place you often walk to, about ten minutes away. Step outside and confess that you cannot think how to get there.
  - Stop well back from each corner and have your child point the way. Ask what they expect to see next.
  - Go along with a harmless wrong turn for a bit. Wonder if it looks right, and return to the last thing they knew.
  - Thank your guide when you arrive, and stay to play.
  - Let them lead home too, where everything comes in the opposite order.
say:
  - I'm so glad you know the way.
  - We've passed that mailbox before.
easier: Hand over only for the last two corners.
harder: Ask for all the directions before you leave, then follow them exactly.
olderChild: null
keywords: [neighborhood walk, navigation, directions, explorers, school run]
