id: shaker-parade
title: Shaker Parade
emoji: 🎺
summary: Make bottle maracas and lead your own marching band.
description: Two spoonfuls in a bottle make a fine, crisp shaker. Your child fills one for everybody and then leads the parade. The band has to play however the leader signals.
ageMin: 3
ageMax: 6
durationMin: 15
setupMin: 3
difficulty: easy
setting: either
playersMin: 2
playersMax: 6
mess: medium
adult: joins
moments: [energy]
skills: [Rhythm and dance, Hand control]
benefits:
  - Rattling once for each step ties sound to movement.
  - Feeding a narrow bottle takes a careful pinch.
supplies:
  - materialId: plastic-bottles
    label: A small, dry plastic bottle with a lid for each player
  - materialId: rice
    label: 2 spoonfuls of dry rice or tiny pasta for each bottle
    alternatives: [dry-pasta]
  - materialId: tape
    label: Tape to seal the lids
hazards: [W-space]
steps:
  - Cup your hand around each bottle's mouth as a funnel, and let your child sprinkle the filling in.
  - Test the sound and add more if they like. Screw the lids on tightly and tape them yourself.
  - March behind your child, rattling on every step. Chant "step, step, cha-cha-cha" once you have the hang of it.
  - Agree on signals. A shaker held high means loud, low means quiet, and hugged means stop.
  - Parade past an imaginary crowd, waving as you go. End with the longest rattle you can manage.
say:
  - Here comes the band!
  - Which way now, Leader?
easier: Skip the signals and just march and rattle.
harder: Have the leader play slow beats while you play quick ones, without mixing them up.
olderChild: Work out a fancy move for the band to do at every corner, such as a turn and two rattles.
keywords: [maracas, marching band, homemade instruments, rattle, carnival]
