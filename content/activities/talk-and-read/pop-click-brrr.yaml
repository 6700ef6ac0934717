id: pop-click-brrr
title: Pop, Click, Brrr
emoji: 👄
summary: Make funny mouth noises and let your child feel how they work.
description: A hum tickles a small palm, and a "puh" puffs air on it. Your child gets to see, hear and touch sounds before trying them out.
ageMin: 1
ageMax: 3
durationMin: 5
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 2
mess: low
adult: leads
moments: [waiting, lying-down]
skills: [Sounds and letters, Using the senses]
benefits:
  - Watching your lips up close shows how different sounds are made.
  - Buzzes and puffs let your child feel a voice on their skin.
supplies: []
hazards: []
safetyNote: Make pops and kisses away from your child's ears.
steps:
  - Get your face level with your child's. Pop your lips slowly three times, like a fish, and wait.
  - Rest their fingers on your lips and hum "mmm." Then puff "puh, puh, puh" against their palm.
  - Try a clip-clop tongue click and a horse's "brrr." After each one, hold your hand near their mouth for a turn.
  - Repeat their favorite a few times, and finish with a "mwah" on the hand.
say:
  - Mmm. It tickles!
  - Your turn.
easier: Just hum, stopping when their hand comes off and starting when it returns.
harder: Hide your mouth, make a noise, and see if your child can copy it by ear.
olderChild: Invent a mouth noise that nobody has tried yet, and show it to the little one in slow motion.
keywords: [mouth noises, blowing raspberries, speech sounds, lap game]
