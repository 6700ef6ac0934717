id: build-a-block-zoo
title: Build a Block Zoo
emoji: 🦓
summary: Build each animal a pen that fits, with no gaps to sneak through.
description: The animals have arrived before their zoo is ready. Your child walls them in one at a time, while you pass on complaints from the kitchen. There is always one who tries to escape.
ageMin: 3
ageMax: 6
durationMin: 15
setupMin: 2
difficulty: easy
setting: indoor
playersMin: 1
playersMax: 3
mess: low
adult: nearby
moments: [cooking, lying-down]
skills: [Building, Shapes and measuring, Imagination]
benefits:
  - Closing a wall all the way around is a different skill from stacking.
  - Each pen has to be judged against the size of its animal.
  - Deciding what a zebra wants turns building into a story.
supplies:
  - materialId: blocks
    label: About 30 large blocks
  - materialId: toy-animals
    label: 3 or 4 toy animals, none much longer than your hand
    alternatives: [stuffed-animals]
hazards: [W-kitchen]
steps:
  - Tip out the blocks where you can see them and won't need to step. Line up the animals alongside.
  - Ask your child to lay a wall all around the first one, with room for it to turn.
  - Have them walk the animal along the inside, nosing for gaps. If it gets out, they catch it and mend the wall.
  - Let them house the rest, sharing walls when blocks run low. Report a wish now and then, like a bed or a gate.
  - Take the keeper's tour when you are free, and help put the zoo away at closing time.
say:
  - I think I heard somebody escaping.
  - Which two would like to be neighbors?
easier: Make one big pen for everybody, in a corner of the room.
harder: Plan a visitors' path that passes every pen, with a way in and a way out.
olderChild: Build the grand entrance, then bring an escape artist around to test each of the little one's walls.
keywords: [zoo animals, farm, small world, duplo, independent play]
