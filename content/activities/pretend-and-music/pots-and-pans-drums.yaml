id: pots-and-pans-drums
title: Pots and Pans Drums
emoji: 🥁
summary: Set up a drum kit on the floor and sing along to whatever your child plays.
description: A pan goes bong, a bowl goes tock, and your child is in charge of both. You are the singer in the band, loud when they are loud and silent when they stop.
ageMin: 1
ageMax: 3
durationMin: 10
setupMin: 1
difficulty: easy
setting: indoor
playersMin: 1
playersMax: 3
mess: low
adult: nearby
moments: [cooking]
skills: [Rhythm and dance, Using the senses]
benefits:
  - Banging over and over is where a steady beat begins.
  - Comparing a bong with a tock tunes the ear.
supplies:
  - materialId: pots
    label: 2 light, cold pans without lids
  - materialId: plastic-bowls
    label: A plastic bowl
    alternatives: [food-containers]
  - materialId: plastic-cups
    label: A sturdy plastic cup to bang with
  - materialId: towel
    label: A dish towel to soften the noise
    optional: true
hazards: [W-kitchen]
safetyNote: A cup makes the best drumstick, because a long handle can hurt a mouth in a tumble.
steps:
  - Turn the pans and bowl upside down on the floor, in view and far from where you work. Sit your child in front.
  - Tap each drum once and hand over the cup. Drape the towel on top if you need less noise.
  - Sing "bom, bom, bom" in time with their hits. Stop dead when they pause, and start when they do.
  - Call for one last drumroll, then clap wildly.
say:
  - Bong, bong!
  - So loud!
  - Soft, soft.
easier: Offer one drum to slap with bare hands.
harder: Ask for mouse music, then for elephant music.
olderChild: Sit an arm's length away and pat a steady beat on your own drum for the little one's solo.
keywords: [kitchen band, drumming, homemade instruments, noisy play]
