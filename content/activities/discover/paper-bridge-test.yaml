id: paper-bridge-test
title: Paper Bridge Test
emoji: 🌉
summary: Fold one floppy sheet into a bridge that can carry a load.
description: A flat sheet sags under a single spoon. The same sheet folded into a zigzag holds a whole pile. Your child tests each design until it gives way.
ageMin: 6
ageMax: 7
durationMin: 15
setupMin: 2
difficulty: medium
setting: indoor
playersMin: 1
playersMax: 2
mess: low
adult: nearby
moments: [cooking]
skills: [Experimenting, Building]
benefits:
  - Changing only the folds shows that shape can make a thing strong.
  - Seeing where one bridge buckles gives the idea for the next.
supplies:
  - materialId: paper
    label: 5 sheets of printer paper
  - materialId: picture-books
    label: About 8 picture books
  - materialId: spoons
    label: 8 teaspoons or light blocks, as the load
    alternatives: [blocks]
hazards: [W-kitchen]
steps:
  - Have your child make two level stacks of books on the floor. The gap should be about as long as your hand.
  - Tell them to lay a flat sheet across the long way. They load the middle one piece at a time until it falls.
  - Challenge them to make one sheet hold more, just by folding it. Get on with dinner while they try.
  - Offer a hint if they need one. They can bend up both long edges like railings.
  - Save the best hint for later. Folding back and forth like a fan makes ridges that run from stack to stack.
  - Come over to watch the strongest design take its full load.
say:
  - Where did it start to bend?
  - That's the very same paper, and look at it now.
easier: Move the stacks closer, and fold the zigzag sheet for them before you start cooking.
harder: Widen the gap after each success, to find the longest bridge that holds three pieces.
olderChild: null
keywords: [stem challenge, engineering, science, bridges, independent play]
