id: animal-clue-expedition
title: Animal Clue Expedition
emoji: 🐾
summary: Head for the woods to find prints, leftovers and homes, and work out who was there.
description: Most wild animals hide before you arrive, but they leave clues everywhere. Your child tracks them through three kinds of ground and keeps a field notebook. Go a day after rain for the sharpest prints.
ageMin: 5
ageMax: 7
durationMin: 90
setupMin: 5
long: outing
difficulty: hard
setting: outdoor
playersMin: 2
playersMax: 5
mess: medium
adult: joins
moments: []
skills: [Noticing nature, Problem solving, Drawing and creating]
benefits:
  - Chewed cones and worn trails show how animals live when nobody is watching.
  - Reading size and direction from a print is real detective thinking.
  - Sketching a clue makes your child check every toe.
supplies:
  - materialId: paper
    label: 2 sheets of paper, folded into a notebook
  - materialId: pencil
    label: A pencil, carried by you between stops
hazards: [W-sun, W-nature, W-road]
safetyNote: Keep hands out of holes, and off droppings and feathers. Stay on paths, away from open water, and check for ticks at home.
steps:
  - Pack a drink and head for the woods or a big park. Plan a short loop with three long stops.
  - Stop first at soft ground beside the path. Have your child make a print of their own, then search for other feet.
  - Sketch the best track. Thin forks mean a bird, four toes with claws suggest a dog or fox, and two slots mean deer.
  - Look for leftovers under big trees next. Hunt for stripped cones, nibbled edges and little dug pits.
  - Rest a while, then scan for homes. Check high for nests, low for burrows, and in between for webs.
  - Pick the best clue and have your child act out what happened there.
  - Go through the notebook on the way home and count the animals you almost met.
say:
  - Somebody had breakfast right here.
  - Which way was it heading?
easier: Follow one set of dog prints as far as they go.
harder: Use the gaps between prints to decide whether the animal walked or ran.
olderChild: null
keywords:
  [animal tracks, tracking, nature detective, woods, day out, footprints]
