id: bathtub-spa
title: Bathtub Spa
emoji: 🛁
summary: Welcome a very important guest to the calmest bath in town.
description: Tonight your child has an appointment. They choose from a menu of grandly named treatments, all done with one washcloth. By the end they are clean all over and speaking in whispers.
ageMin: 4
ageMax: 7
durationMin: 15
setupMin: 3
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 3
mess: low
adult: leads
moments: [bath, bedtime]
skills: [Feelings and calming, Helping and self-care]
benefits:
  - Choosing what feels soothing helps your child learn how they unwind.
  - Washing becomes a way to be kind to their own body.
supplies:
  - materialId: bath
    label: A shallow, warm bath
  - materialId: washcloth
    label: A soft washcloth
  - materialId: towel
    label: A big towel
hazards: []
steps:
  - Greet your child in a hushed, fancy voice and ask what name the appointment is under. Help them sit in the bath.
  - Recite the menu and let them choose the order. Offer the Warm Waterfall, the Royal Toe Polish and the Cloud Head.
  - Squeeze the cloth slowly over each shoulder for the waterfall. Buff each toe for the polish, and circle fingertips on their scalp for the cloud.
  - Ask them to invent a new treatment for knees or elbows, and to try it on themselves.
  - Hold out your hand, so they can give you one too.
  - Wrap your guest in the towel and present the bill, which comes to one hug.
say:
  - Is the pressure to your liking?
  - We have been expecting you, Your Majesty.
easier: Offer one treatment and repeat it as often as they like.
harder: Have them plan a full menu that washes every part, from ears to heels.
olderChild: null
keywords: [spa day, bath time, pamper, relaxing, wind down]
