id: tube-talk
title: Tube Talk
emoji: 📣
summary: Toot and talk through a cardboard tube to get a brand-new voice.
description: An empty roll makes any voice sound hollow and important. Even a quiet child tends to have plenty to say into one.
ageMin: 1
ageMax: 3
durationMin: 5
setupMin: 1
difficulty: easy
setting: either
playersMin: 2
playersMax: 4
mess: low
adult: joins
moments: [lying-down]
skills: [Sounds and letters, Talking and listening]
benefits:
  - Long oohs and eees let your child play with vowel sounds.
  - Passing the tube makes it clear who speaks and who listens.
supplies:
  - materialId: cardboard-tubes
    label: A clean paper towel tube
hazards: []
safetyNote: Keep your child seated with the tube, and never call through it into an ear.
steps:
  - Sit or lie on the floor by your child. Say their name normally, then again through the tube.
  - Toot "too-too-too!" Hold the tube just in front of their mouth and wait.
  - Take it back and forth. Try a ghostly "oooh," a squeaky "eee" and a giant's "ho, ho, ho."
  - Make one last announcement, that a hug is now arriving, and deliver it.
say:
  - Hellooo!
  - Toot, toot. Now you.
easier: Do all the tooting while your child feels the air at the far end.
harder: Take turns announcing news, such as "The cat is asleep!"
olderChild: Cup your hands into a megaphone and be the faraway echo of whatever the little one says.
keywords: [cardboard tubes, megaphone, silly voices, speech sounds, babbling]
