id: teddy-belly-breathing
title: Teddy Belly Breathing
emoji: 🐻
summary: Rock a teddy to sleep using nothing but slow tummy breaths.
description: Deep breaths make more sense with a passenger on board. Your child watches teddy rise and sink, and tries to make the ride smooth. It is a skill they can use on any hard night.
ageMin: 3
ageMax: 6
durationMin: 5
setupMin: 1
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 4
mess: low
adult: joins
moments: [bedtime, lying-down]
skills: [Feelings and calming, Focus and self-control]
benefits:
  - Long, easy breaths out help the body get ready to rest.
  - Watching one toy rise and fall gives a busy mind a single job.
supplies:
  - materialId: stuffed-animals
    label: A small, light stuffed animal for each person
hazards: []
safetyNote: Keep the breaths easy and flowing. Go back to normal breathing if anyone feels dizzy.
steps:
  - Lie on your backs, side by side, each with a teddy on your tummy.
  - Let your child jiggle theirs off once, to get the giggles out. Explain that teddy now wants a slow ride.
  - Breathe in through your noses so the teddies go up. Let the air out with a long shh, and watch them sink.
  - Take five more rides together, with eyes closed for the last two.
  - Peek to check that both teddies are asleep, then slide them off without waking them.
say:
  - Up the hill, and slowly down.
  - I think yours just yawned.
easier: Rest your hand on their tummy and ask them to push it up with air.
harder: Breathe in for a count of three and out for a count of five.
olderChild: Set the pace with your own slow breaths, and get your teddy rising in time with the little one's.
keywords: [breathing buddy, deep breaths, mindfulness, calm down, wind down]
