id: two-doors-bedtime-story
title: Two Doors Bedtime Story
emoji: 🗝️
summary: Tell a gentle story where your child chooses which way to go.
description: The mossy door or the silver one? Your child makes the choices and fills in the details, and every path leads somewhere soft to sleep.
ageMin: 3
ageMax: 7
durationMin: 10
setupMin: 0
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 3
mess: low
adult: leads
moments: [bedtime, lying-down]
skills: [Stories, Feelings and calming]
benefits:
  - Your child sees how one choice changes what happens next.
  - Picturing quiet places helps a busy mind settle.
supplies: []
hazards: []
safetyNote: If a baby is with you, settle them in their own crib first, in case you doze off.
steps:
  - Lie down together. Say, "You find two little doors in a tree. One is mossy and one is silver."
  - Open the one your child picks. Moss leads to a forest of glowing trees, and silver to a town in the clouds.
  - Offer two guides, an owl or a fox. The guide has lost something, so ask your child what it is.
  - Give two more choices as you search. Try boat or sled, then tower or garden.
  - Find it in the place they chose. Slow your voice as the grateful guide shows them to a warm nest for the night.
say:
  - What can you see in there?
  - The other door will wait until tomorrow.
easier: Offer just two choices in all, and describe the rest yourself.
harder: Let your child invent a third option each time, and continue the same world tomorrow.
olderChild: null
keywords: [pick a path, bedtime story, storytelling, wind down, adventure]
