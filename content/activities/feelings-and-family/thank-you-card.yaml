id: thank-you-card
title: Fingerprint Thank-You Card
emoji: 💌
summary: Make a card that shows someone exactly what they did that was kind.
description: No present is needed to earn this card. It could be for a bus driver, a teacher or a friend who shared. Two fingerprint people act out the moment on the front.
ageMin: 4
ageMax: 7
durationMin: 20
setupMin: 3
difficulty: medium
setting: indoor
playersMin: 2
playersMax: 4
mess: medium
adult: joins
moments: []
skills: [Feelings and calming, Drawing and creating]
benefits:
  - Recalling one kind moment lets your child enjoy it a second time.
  - Turning two smudges into a scene tells a story in pictures.
supplies:
  - materialId: paper
    label: A sheet of paper
  - materialId: paint
    label: 2 small blobs of washable paint
  - materialId: markers
    label: Something to draw with
    alternatives: [crayons, pencil]
hazards: []
steps:
  - Ask your child who helped them this week, and what that person did. Fold the paper into a card.
  - Have them press two painty thumbprints on the front, one for each person. Add a border of fingertip dots.
  - Clean hands and let it dry for five minutes. Meanwhile, act out the kind moment together.
  - Let them draw faces, arms and legs on the prints, to show what happened.
  - Write their exact words inside, however odd, and have them sign with any mark.
  - Rehearse the handover, with you as the amazed receiver. Put the card by the door, ready to deliver.
say:
  - How did you feel when they did that?
  - They have no idea this is coming.
easier: Thank someone at home, so the card can be given right away.
harder: Have them write the message, with the word "because" in it.
olderChild: null
keywords: [thank you card, gratitude, teacher gift, card making, kindness]
