id: river-crossing-puzzle
title: River Crossing Puzzle
emoji: 🐐
summary: Ferry a wolf, a goat and a cabbage across without anyone getting eaten.
description: This riddle has stumped people for over a thousand years. Acting it out with toys makes every wrong answer end in a very enjoyable munch.
ageMin: 6
ageMax: 7
durationMin: 10
setupMin: 2
difficulty: hard
setting: indoor
playersMin: 1
playersMax: 3
mess: low
adult: nearby
moments: [cooking]
skills: [Problem solving, Memory]
benefits:
  - The answer shows that a step backward can be the way forward.
  - Avoiding the same munch twice means recalling earlier tries.
supplies:
  - materialId: toy-animals
    label: 2 animals to play the wolf and the goat
    alternatives: [stuffed-animals]
  - materialId: socks
    label: A rolled sock for the cabbage
  - materialId: towel
    label: A towel for the river
  - materialId: plastic-bowls
    label: A bowl for the boat, big enough for either animal
hazards: [W-kitchen]
steps:
  - Lay the towel on the floor, with the boat and all three passengers on one side.
  - Make your child the farmer. They row every trip, with one passenger or none.
  - Explain the catch. Left without the farmer, the wolf eats the goat, and the goat eats the cabbage.
  - Let them experiment, starting over after each munch. If they are stuck, mention that passengers can ride back too.
  - Check their answer. Take the goat, return alone, take the wolf, bring the goat back.
  - Finish by taking the cabbage, then going back for the goat. Have them perform the whole crossing for you, with voices.
say:
  - Which two can be left together?
  - Munch! Poor cabbage. Back to the start.
easier: Tell them that the goat goes first.
harder: Ask them to find the second way of doing it.
olderChild: null
keywords: [wolf goat cabbage, logic puzzles, brain teaser, riddles, farm]
