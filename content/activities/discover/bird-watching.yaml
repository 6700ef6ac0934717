id: bird-watching
title: Bird Watching Stakeout
emoji: 🐦
summary: Spy on ordinary birds and catch them doing five different things.
description: You do not need to know a single bird's name. Spies care about what the suspect is up to. Sit still enough and the birds forget you are there.
ageMin: 4
ageMax: 7
durationMin: 20
setupMin: 2
difficulty: medium
setting: outdoor
playersMin: 2
playersMax: 4
mess: low
adult: joins
moments: []
skills: [Noticing nature, Focus and self-control]
benefits:
  - Logging what birds do shows how they feed, rest and keep watch.
  - Staying quiet pays off right away when a bird comes closer.
supplies:
  - materialId: paper
    label: A sheet of paper, folded into a spy notebook
  - materialId: crayons
    label: A crayon
hazards: [W-sun, W-nature]
safetyNote: Keep to one park or yard, away from traffic and open water. Leave nests, feathers and any sick or dead bird untouched.
steps:
  - Draw five quick doodles in the notebook, for flying, eating, singing, walking and cleaning feathers.
  - Let your child pick a lookout near bushes or a lawn. Sit there together for three minutes, speaking only in whispers.
  - Have them mark the matching doodle each time they catch a bird in the act.
  - Follow them to two more lookouts to fill the gaps. They can flap and swoop on the way, to use up the wiggles.
  - Ask for a wanted poster of the chief suspect, showing its beak, legs and colors.
  - Hear their report, and close the case by checking which doodle got the most marks.
say:
  - Suspect on the fence. Don't move.
  - What has it got in its beak?
easier: Watch pigeons or sparrows from one bench and copy what they do.
harder: Find out which kinds bounce on two feet and which ones walk like us.
olderChild: null
keywords: [birdwatching, birding, bird spotting, wildlife, spies, park]
