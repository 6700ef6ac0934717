id: itsy-bitsy-spider
title: Itsy Bitsy Spider
emoji: 🕷️
summary: Walk a finger spider up your child and wash it down again.
description: In this version, your child is the spout. The spider, also known as Incy Wincy, tiptoes from toes to shoulder. Then its big, stomping cousin has a try.
ageMin: 1
ageMax: 3
durationMin: 5
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 3
mess: low
adult: leads
moments: [waiting, lying-down]
skills: [Singing, Talking and listening]
benefits:
  - Hearing the song squeaky and then deep shows what a voice can do.
  - Feeling the spider travel gives meaning to up and down.
supplies: []
hazards: []
safetyNote: Use the pads of your fingers and keep the spider away from eyes.
steps:
  - Walk your fingers from your child's toes to their shoulder. Sing or chant, "The itsy bitsy spider went up the waterspout."
  - Flutter your fingers down to their feet for "Down came the rain and washed the spider out."
  - Spread your hand wide above them for "Out came the sun and dried up all the rain."
  - Creep back up with "And the itsy bitsy spider went up the spout again." Finish with a great big spider, sung deep and slow.
say:
  - Up, up, up.
  - Whoosh, down!
  - Spider again?
easier: Walk the spider up your own sleeve, where your child can watch it.
harder: Be the spout while your child works the spider and sings what they can.
olderChild: Be the weather, and choose whether the spider gets rain, snow or a huge gust of wind.
keywords:
  [incy wincy spider, nursery rhyme, finger play, action song, minibeasts]
