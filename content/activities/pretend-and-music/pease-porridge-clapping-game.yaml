id: pease-porridge-clapping-game
title: Pease Porridge Clapping Game
emoji: 🙌
summary: Learn a partner clapping pattern and speed it up until it falls apart.
description: Children have clapped to this rhyme for well over a century. It starts easy and ends with a tricky crossover. The tangle of hands at top speed is the best part.
ageMin: 5
ageMax: 7
durationMin: 10
setupMin: 0
difficulty: hard
setting: either
playersMin: 2
playersMax: 2
mess: low
adult: joins
moments: []
skills: [Rhythm and dance, Singing, Playing together]
benefits:
  - Meeting a partner's hands on time takes a shared beat.
  - Chanting while clapping keeps voice and body in step.
supplies: []
hazards: []
safetyNote: Take off rings, and clap at chest height with flat hands.
steps:
  - Sit facing your child and practice three moves. Pat your knees, clap once, then clap both of each other's hands.
  - Do that set for "Pease porridge hot," and again for "pease porridge cold."
  - Chant "Pease porridge in the pot" with knees, clap, cross, clap. To cross, you each reach one hand diagonally to meet.
  - Finish "nine days old" by crossing with the other hand, then clap, then both hands.
  - Repeat it all to "Some like it hot, some like it cold. Some like it in the pot, nine days old."
  - Go a little faster every time, until someone misses and you both collapse.
say:
  - Knees, clap, together.
  - Ready for turbo speed?
easier: Keep the first three moves going through the whole rhyme.
harder: Clap a full verse in silence, or add a new move of your child's own.
olderChild: null
keywords: [clapping games, hand clapping, nursery rhyme, playground games]
exceptions:
  - word: pot
    reason: The pot is a word in the rhyme.
