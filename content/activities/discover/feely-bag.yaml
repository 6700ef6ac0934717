id: feely-bag
title: Feely Bag
emoji: 🎁
summary: Reach into a pillowcase and work out what is inside by touch alone.
description: An ordinary spoon becomes a mystery when you cannot see it. Your child rummages, guesses and pulls it out for the big reveal. You can hold the mystery bag lying down.
ageMin: 2
ageMax: 5
durationMin: 10
setupMin: 2
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 4
mess: low
adult: joins
moments: [lying-down]
skills: [Using the senses, Talking and listening]
benefits:
  - With no peeking, fingers learn to read edges and textures.
  - Telling you about a hidden thing calls for words like furry and flat.
supplies:
  - materialId: pillowcase
    label: A pillowcase
  - materialId: toys
    label: 3 familiar toys that feel very different
  - materialId: spoons
    label: A big spoon
hazards: []
safetyNote: Keep hold of the pillowcase, so that only arms go inside it.
steps:
  - Lie back and let your child handle each thing before dropping it into the pillowcase.
  - Gather the top so just one arm fits. Ask them to feel around for the spoon.
  - Greet whatever comes out with a fanfare, right or wrong. Send them back in until the pillowcase is empty.
  - Swap jobs and think aloud as you feel around. Wonder whether the furry thing might be a real bear.
  - Slip your own hand inside for the last round, and shake theirs when they find it.
say:
  - Let your fingers do the looking.
  - Mine feels cold, with a long handle.
easier: Put in only the spoon and one soft toy.
harder: Add a toy they have not seen go in, and ask for two clues before the guess.
olderChild: Take your turn from outside the pillowcase, feeling through the cloth with only your feet.
keywords: [mystery bag, touch and guess, feely box, sensory, five senses]
