id: animal-walks
title: Animal Walks
emoji: 🐻
summary: Cross the room as a bear, come back as a penguin and slither home.
description: The walls are magic, and each touch turns you into a new animal. Every crossing works different muscles, and noises are welcome.
ageMin: 2
ageMax: 5
durationMin: 10
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 8
mess: low
adult: joins
moments: [energy]
skills: [Balance, Imagination]
benefits:
  - Taking weight on hands, heels and tummy steadies the whole body.
  - Deciding how a creature moves puts pretending into action.
supplies: []
hazards: [W-space]
steps:
  - Pick two walls or trees about six big steps apart. Touch one together and turn into bears.
  - Lumber across on hands and feet with your bottoms high. Touch the other side to change again.
  - Waddle back as penguins, heels together and arms stiff. Next, stomp over as dinosaurs with tiny claws.
  - Let your child choose the next three animals, and move the way they do.
  - Slither to the middle as snakes and curl up for a rest.
say:
  - Zap! Now we have flippers.
  - What a heavy, growly bear.
  - Who will we be next?
easier: Stay on hands and knees and be a dog, a cat and a cow.
harder: Add a crab, walking on hands and feet with the tummy facing up.
olderChild: Cross as a mystery animal with no sound, and let the others guess before they copy.
keywords: [bear crawl, crab walk, zoo, dinosaurs, gross motor]
