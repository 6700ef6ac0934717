id: tall-tale-contest
title: Tall Tale Contest
emoji: 🎣
summary: Top each other's boasts until they are too big to beat.
description: It was so cold that your words froze in the air. Your child says "That's nothing!" and has to think of something colder.
ageMin: 5
ageMax: 7
durationMin: 10
setupMin: 0
difficulty: medium
setting: either
playersMin: 2
playersMax: 5
mess: low
adult: joins
moments: [car, cooking, waiting]
skills: [Talking and listening, Stories]
benefits:
  - Topping a boast takes longer sentences and vivid comparisons.
  - Your child plays with exaggeration, a favorite tool of storytellers.
supplies: []
hazards: [W-car, W-kitchen]
steps:
  - Declare a contest where nothing has to be true. Start small with, "I once had a sandwich as long as my arm."
  - Have your child reply, "That's nothing! Mine was so big that..."
  - Go back and forth, a little bigger each time. Ask a serious question now and then, like how they carried it.
  - Give in with "Now that I don't believe!" when you can't top it.
  - Play rounds on the loudest sneeze and the laziest cat, then crown the day's biggest whopper.
say:
  - That's nothing. Mine needed its own bus.
  - And then what did the neighbors say?
easier: Just name bigger things in turn, from a dog to a house to the moon.
harder: Spin the winning boast into a full story, told with a straight face.
olderChild: null
keywords:
  [exaggeration, whoppers, boasting game, storytelling, dinner table, road trip]
