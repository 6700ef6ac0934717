id: sock-on-my-head
title: Sock on My Head
emoji: 🧦
summary: Get dressing all wrong, so your child has to show you how it goes.
description: You seem to have forgotten how clothes work. A child who was wriggling away now badly wants to put that sock on the proper foot. This getting-dressed game saves many mornings.
ageMin: 1
ageMax: 4
durationMin: 10
setupMin: 1
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 3
mess: low
adult: leads
moments: []
skills: [Helping and self-care, Playing together]
benefits:
  - Fixing your mistakes gets your child pushing in their own arms and feet.
  - A shared joke turns a daily tussle into teamwork.
supplies:
  - materialId: clothes
    label: Your child's outfit for the day
  - materialId: socks
    label: Their socks
hazards: []
safetyNote: Dress on the floor, where a giggly wobble does no harm.
steps:
  - Lay one small sock on your head and look pleased. Lean in so your child can pull it off.
  - Try it on their hand, and frown. Wait for a foot to wave, then put it on with great relief.
  - Make one mistake with each thing, like their pants on your arm. Let them do the last push or tug.
  - Check the whole outfit from top to toe, and thank your teacher.
say:
  - Does it go here?
  - Oh, your foot!
easier: Lose their hand inside each sleeve, and be thrilled when it comes out.
harder: Shut your eyes while they put on one thing alone, then wonder who did it.
olderChild: Offer terrible advice, like socks go on ears, and let the little one set you straight.
keywords: [getting dressed, morning routine, clothes, silly, pajamas]
