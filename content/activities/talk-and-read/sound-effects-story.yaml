id: sound-effects-story
title: Sound Effects Story
emoji: 🔊
summary: You tell the tale, and your child makes all the noises.
description: The story cannot go on until the wind blows or the door creaks. With a job in every sentence, your child hangs on each word.
ageMin: 2
ageMax: 6
durationMin: 5
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 5
mess: low
adult: leads
moments: [car, cooking, lying-down]
skills: [Stories, Sounds and letters]
benefits:
  - Listening for a cue keeps your child following the plot.
  - Whooshes and creaks try out many sounds used in speech.
supplies: []
hazards: [W-car, W-kitchen]
safetyNote: In the kitchen, buckle a toddler into a high chair first, so your voice does not draw them underfoot.
steps:
  - Start with, "A little dinosaur woke up and roared." Roar once, then invite your child to do it.
  - Send the dinosaur out walking, and pause for each noise. The wind blows, the rain patters and a cow says hello.
  - Have it hear snoring from a cave. It knocks, the door creaks, and something inside sneezes.
  - Ask for any noise again, bigger or smaller. "No, it was a much louder sneeze than that!"
  - Reveal that it's only Grandma Dinosaur. They slurp some soup, and both fall asleep.
say:
  - And the wind went...
  - That sounded just like it!
easier: Make each noise first, and let your child echo you.
harder: Swap jobs, so your child tells a story and you do the sounds.
olderChild: Throw in one surprise noise that the storyteller has to fit into the tale.
keywords: [noisy story, storytelling, dinosaurs, road trip, listening game]
