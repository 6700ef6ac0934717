id: peeking-teddy
title: Peeking Teddy
emoji: 👀
summary: Teddy keeps sneaking off to the same two places, with one foot sticking out.
description: This bear is very bad at staying out of sight. Your child soon learns its habits and goes straight to the usual spots, like a real detective.
ageMin: 1
ageMax: 2
durationMin: 5
setupMin: 0
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 3
mess: low
adult: leads
moments: []
skills: [Memory, Talking and listening]
benefits:
  - Checking where Teddy was last time puts memory to work.
  - Words like under and behind get tied to real places.
supplies:
  - materialId: stuffed-animals
    label: A teddy your child knows well
hazards: [W-hunt]
safetyNote: Check each spot first for lamp wires, outlets and small lost things.
steps:
  - Trot the teddy behind the end of the sofa as your child looks on. Leave half of it showing.
  - Come back and call for Teddy. Go along as they crawl or toddle over, and say where it was.
  - Do the same with a second spot, such as around a corner. Switch between the two, showing less of the bear each time.
  - Tuck it into one of them while they are looking away. After that big find, it is time for a bear hug.
say:
  - Teddy, where are you?
  - A foot!
  - Under the table!
easier: Keep the bear within arm's reach, half tucked behind your back.
harder: Sing a short song between the sneaking off and the search.
olderChild: Sneak Teddy into place, and give a soft growl whenever the little one needs a clue.
keywords:
  [find the toy, teddy bear, object permanence, baby games, treasure hunt]
