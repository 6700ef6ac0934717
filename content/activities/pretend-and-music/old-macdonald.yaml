id: old-macdonald
title: Old MacDonald Had a Farm
emoji: 🚜
summary: Let your child stock the farm with anything that makes a noise.
description: The farm starts out with a sensible pig. Then your child takes over, and it gains a tractor, a lion and a snoring grandpa. Every verse ends with a roll call of all the noises so far.
ageMin: 2
ageMax: 5
durationMin: 5
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 5
mess: low
adult: leads
moments: [car, lying-down]
skills: [Singing, Memory]
benefits:
  - The E-I-E-I-O lets a child sing along before they know the words.
  - The roll call grows by one noise to remember each time.
supplies: []
hazards: [W-car]
steps:
  - Sing or chant, "Old MacDonald had a farm, E-I-E-I-O. And on that farm he had a pig, E-I-E-I-O."
  - Share the noises with your child. "With an oink-oink here and an oink-oink there. Here an oink, there an oink, everywhere an oink-oink."
  - Pause after "he had a" in the next verse. Whatever they name moves in, even a fire truck.
  - Finish each verse by running back through the noises, newest first. Try "wee-ooo, roar, oink-oink."
  - Shut the gate after five verses, with the longest E-I-E-I-O you can manage.
say:
  - Who else lives there?
  - Poor Old MacDonald never gets any sleep.
easier: Offer a choice of two animals, and take a noise as the answer.
harder: Leave the whole roll call to your child.
olderChild: Add someone tricky to the farm, like a jellyfish, and decide what noise it has to make.
keywords: [old mcdonald, nursery rhyme, farm animals, animal song, tractors]
