id: treasure-hunt
title: Treasure Hunt
emoji: 💎
summary: Each picture clue leads to the next, and the last leads to the treasure.
description: Five quick sketches send your child racing around your home. Bad drawing only makes the puzzle better, and no reading is needed.
ageMin: 3
ageMax: 7
durationMin: 15
setupMin: 6
difficulty: medium
setting: indoor
playersMin: 2
playersMax: 4
mess: low
adult: leads
moments: []
skills: [Problem solving, Memory]
benefits:
  - Turning a scribble into a real place is decoding a symbol.
  - Your child has to call up where things are in rooms they cannot see.
supplies:
  - materialId: paper
    label: A sheet of paper, torn into 5 pieces
  - materialId: pencil
    label: A pencil
    alternatives: [crayons]
  - materialId: toys
    label: A toy they have not seen for a while
    alternatives: [picture-books]
hazards: [W-hunt]
steps:
  - Sketch one place on each piece, such as the table, the doormat and the sofa. Number them 1 to 5.
  - Have your child cover their eyes. Keep clue 1, and tuck clue 2 in the place that clue 1 shows.
  - Put clue 3 in the place that clue 2 shows, and so on. The treasure goes in the place on clue 5.
  - Hand your child the first clue and follow along. Let them try a wrong idea before you offer a hint.
  - Enjoy the treasure together on the spot. Then let them hide it for you and hand you the matching clue.
say:
  - Where have you seen something that shape?
  - Another clue! The trail goes on.
easier: Use three clues, each left in plain view.
harder: Add riddles in place of pictures, such as "I have four legs but never walk."
olderChild: null
keywords: [clue hunt, picture clues, pirates, rainy day, birthday]
