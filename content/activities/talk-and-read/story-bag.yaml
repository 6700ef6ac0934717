id: story-bag
title: Story Bag
emoji: 🎒
summary: Pull things from a pillowcase and fit each one into the tale.
description: Nobody knows what will come out next, not even the storyteller. A spoon might have to save the day, and your child works out how.
ageMin: 3
ageMax: 7
durationMin: 10
setupMin: 2
difficulty: medium
setting: indoor
playersMin: 2
playersMax: 5
mess: low
adult: joins
moments: [bedtime, lying-down]
skills: [Stories, Imagination]
benefits:
  - Each thing supplies one piece of a plot, from hero to rescue.
  - Odd objects push your child past the first idea that comes.
supplies:
  - materialId: pillowcase
    label: A pillowcase
    alternatives: [paper-bag]
  - materialId: toys
    label: 5 very different toys or everyday things
hazards: []
safetyNote: Agree that nothing sharp, tiny or breakable goes in, since hands reach inside without looking.
steps:
  - Get comfortable while your child fills the bag with five things you haven't seen.
  - Have them pull out one thing to be the hero. Begin, "Once there was a truck who wanted to go to the moon."
  - Reach in again to find out what got in the way. Ask your child what the trouble was.
  - Take turns pulling out two helpers. The first one's plan fails, and the second one's works.
  - Bring out the last thing as the hero's prize, and let your child say how it all ends.
say:
  - And just then, along came...
  - How could that possibly help?
easier: Do the telling yourself while your child pulls out and names each thing.
harder: Refill the bag and have your child tell a whole new tale in the new order.
olderChild: null
keywords:
  [story sack, story basket, storytelling, make up a story, bedtime story]
