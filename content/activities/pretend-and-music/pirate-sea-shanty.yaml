id: pirate-sea-shanty
title: Pirate Sea Shanty
emoji: ⚓
summary: Haul in the treasure, but only when the song says heave.
description: Sailors sang so that everyone would tug at the same moment. Your pirate crew does the same to drag its loot aboard. Heave at the wrong time and the sea takes some back.
ageMin: 3
ageMax: 6
durationMin: 10
setupMin: 2
difficulty: medium
setting: indoor
playersMin: 2
playersMax: 4
mess: low
adult: joins
moments: []
skills: [Singing, Rhythm and dance, Imagination]
benefits:
  - Answering each line with a chorus makes singing out feel easy.
  - Tugging on just one word trains timing.
supplies:
  - materialId: bed-sheet
    label: A bed sheet for the net
    alternatives: [blanket]
  - materialId: toys
    label: 6 sturdy toys for treasure
hazards: [W-space]
safetyNote: Haul sitting down, and let only toys ride in the net.
steps:
  - Spread the sheet on the floor and pile the treasure on the far end. Sit with your child at the near end.
  - Growl a line, like "We're pirates on the deep blue sea." They sing back "Yo, ho, heave!"
  - Gather in one handful of sheet on each "heave." If anyone tugs early, whoosh like a wave and slide a bit back.
  - Add any lines you like, such as "A crab is sitting on my knee." Rhymes are optional.
  - Greet the loot with a mighty "arrr." Let your child load the net for two more hauls, then divide the treasure.
say:
  - Wait for it, me hearties!
  - What did we catch, Captain?
easier: Sing the chorus with them and let every tug count.
harder: Make your child the captain, who invents the lines while you answer.
olderChild: Sing the captain's lines, and make each one a worse complaint about the ship's food.
keywords: [pirates, pirate ship, treasure, call and response, work song]
