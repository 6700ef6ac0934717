id: camouflage-moths
title: Camouflage Moths
emoji: 🦋
summary: Smudge paper moths with dirt and grass until a hungry bird cannot spot them.
description: A white moth gets gobbled at once, but a dirty one can sit in plain sight. Your child makes the disguises and you play the bird. Getting the paper dirty is the whole job.
ageMin: 4
ageMax: 7
durationMin: 20
setupMin: 2
difficulty: easy
setting: outdoor
playersMin: 2
playersMax: 5
mess: medium
adult: joins
moments: []
skills: [Noticing nature, Experimenting]
benefits:
  - Hiding a moth shows why so many wild animals are brown and speckled.
  - Each hunt tests a disguise and hints at how to improve it.
supplies:
  - materialId: paper
    label: A sheet of white paper
  - materialId: soil
    label: A patch of bare dirt, damp if possible
hazards: [W-sun]
safetyNote: Play far from traffic and water, on ground that is free of animal mess.
steps:
  - Tear the paper into six rough triangles, your moths. Lay one on the ground and ask your child if a bird would see it.
  - Keep that one white. Have them rub the others with dirt, or scrub them on the grass for green streaks.
  - Look up and keep chatting while they land all six within five steps. Moths must sit in the open, with nothing on top.
  - Flap around as the bird for a count of fifteen, snatching any you spot. Let your child show off the survivors.
  - Improve the disguises of the ones that got caught, then trade jobs.
  - Collect every moth before you leave, and name the champion hider.
say:
  - I looked right at that one!
  - Where would a brown moth be safest?
easier: Use just one white moth and one very dirty one.
harder: Pick the landing spot first, then copy its stripes and speckles exactly.
olderChild: null
keywords: [camouflage, butterflies, minibeasts, forest school, science, park]
