id: family-time-capsule
title: Family Time Capsule
emoji: ⏳
summary: Seal up proof of who you all are today, to open in a year.
description: Your child interviews the family, traces hands and makes wild predictions. It all goes in a box with a stern warning on the lid. Next year, those hands will look tiny.
ageMin: 5
ageMax: 7
durationMin: 45
setupMin: 3
difficulty: medium
setting: indoor
playersMin: 2
playersMax: 6
mess: low
adult: joins
moments: []
skills: [Playing together, Talking and listening]
benefits:
  - Recording everyone's favorites shows your child their place in a shared story.
  - Being the interviewer means asking and then really hearing the answer.
supplies:
  - materialId: small-boxes
    label: A shoebox or other container with a lid
    alternatives: [food-containers]
  - materialId: paper
    label: 3 sheets of paper for each person
  - materialId: crayons
    label: A few crayons or markers
    alternatives: [markers]
  - materialId: tape
    label: Tape, for the seal
hazards: []
steps:
  - Trace your hand, then have your child trace theirs inside it. Add names and the date.
  - Let them interview each person about a favorite meal, a best joke and something that is hard right now. You take the notes.
  - Interview them back, and write down every word.
  - Draw one secret prediction each about next year. Fold them up without showing anyone.
  - Send your child to choose a small piece of today, like a ticket or a recent drawing.
  - Pack it all in, and let them use far too much tape. Mark the lid with the opening date.
  - Parade it to the back of a closet, and put the date in your calendar.
say:
  - What should we tell next year's you?
  - I predict two missing teeth.
easier: Put in one drawing each, and open it in a month.
harder: Have them write a letter to their future self, with three questions to answer.
olderChild: null
keywords: [memory box, keepsake, new year, birthday, interview, rainy day]
