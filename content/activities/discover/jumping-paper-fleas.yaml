id: jumping-paper-fleas
title: Jumping Paper Fleas
emoji: ⚡
summary: Rub a plastic cup on your hair and make specks of paper leap up to it.
description: Your child runs a flea circus powered by static electricity. The fleas stand up, jump and hang upside down without being touched. It works best with clean, dry hair on a dry day.
ageMin: 4
ageMax: 7
durationMin: 10
setupMin: 1
difficulty: medium
setting: indoor
playersMin: 1
playersMax: 3
mess: low
adult: nearby
moments: [cooking]
skills: [Experimenting, Hand control]
benefits:
  - Trying hair, sleeves and carpet shows what makes the strongest pull.
  - Tearing specks and hovering just above them takes fine control.
supplies:
  - materialId: plastic-cups
    label: A thin, dry plastic cup
  - materialId: paper-towels
    label: A corner of a paper towel
    alternatives: [paper]
hazards: [W-kitchen]
steps:
  - Settle your child at a dry table, far from any steam. Have them tear about twenty fleas, each smaller than their little fingernail.
  - Tell them to rub the side of the cup fast on their hair, until the hair starts to lift.
  - Have them lower the rubbed side slowly, until it almost touches the fleas. Listen for the shout.
  - Let them train their own acts while you work, rubbing again between tricks. Fleas can stand on end, leap high and hang in chains.
  - Request one last act, where the cup collects every flea and carries them to the trash.
say:
  - They jumped, and you never touched them!
  - What else could you rub it on?
easier: Charge the cup on your own sleeve and hand it over ready.
harder: Count the fleas lifted after five rubs and after twenty, then go for a record.
olderChild: null
keywords:
  [static electricity, science, flea circus, magic trick, independent play]
