id: story-walk
title: Baby Dragon Story Walk
emoji: 🐉
summary: Turn the things you pass into clues about a runaway baby dragon.
description: That crack is where it landed, and that cloud is its smoke. A familiar walk becomes a tale, and tired legs hurry on to the next chapter.
ageMin: 4
ageMax: 7
durationMin: 35
setupMin: 2
difficulty: easy
setting: outdoor
playersMin: 2
playersMax: 4
mess: low
adult: joins
moments: []
skills: [Stories, Imagination]
benefits:
  - Linking one find to the next builds a plot with causes.
  - Plain things get a second, magical explanation.
supplies: []
hazards: [W-road, W-sun]
steps:
  - Head for a park or a quiet loop. Stop at any mark on the ground and whisper that a baby dragon was here.
  - Ask your child what it is called and what it might be looking for.
  - Walk on until they spot another sign, like a bent branch or an open gate. Have them tell what happened there.
  - Collect five or six scenes. Halfway along, find evidence that something went badly wrong.
  - Let your child pick the roof or treetop where the dragon found what it wanted.
  - Go back the same way, retelling the whole adventure as you pass each place.
say:
  - Look at this. What was it doing here?
  - So that's why the fence is crooked!
easier: Point out each clue and offer two ideas of what happened.
harder: Add a second creature who was following the dragon, and work out why.
olderChild: null
keywords: [dragons, storytelling, neighborhood walk, park, adventure]
