id: why-zebras-have-stripes
title: Why Zebras Have Stripes
emoji: 🦓
summary: Make up a long-ago tale of how an animal got its looks.
description: People all over the world tell stories that explain trunks, spots and tails. For once you ask why, and your child gets to know the answer.
ageMin: 4
ageMax: 7
durationMin: 10
setupMin: 0
difficulty: medium
setting: either
playersMin: 2
playersMax: 4
mess: low
adult: joins
moments: [bedtime, car, lying-down]
skills: [Stories, Imagination]
benefits:
  - Knowing the ending gives your child something to steer a story toward.
  - Any cause will do, so wild ideas are welcome.
supplies: []
hazards: [W-car]
steps:
  - Tell a quick one. "Long ago, Zebra was plain white. One day she leaned on a freshly painted fence."
  - Let your child choose another animal and its oddest feature, like a giraffe's neck.
  - Set the scene with the opposite. "Long ago, Giraffe had no neck at all."
  - Ask what happened one day. Nudge with "Who saw?" or "What did they try?"
  - Say the ending together, "And so it is, to this very day."
  - Trade jobs for one more. Your child asks why, and you have to know.
say:
  - I have always wondered about that.
  - How did Giraffe feel afterward?
easier: Offer two causes, such as getting stuck or reaching for the moon.
harder: Explain something bigger, like why the sea is salty.
olderChild: null
keywords: [pourquoi tales, just so stories, myths, zoo animals, bedtime story]
exceptions:
  - word: paint
    reason: The painted fence is only in the story.
