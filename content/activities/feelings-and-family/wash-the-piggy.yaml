id: wash-the-piggy
title: Wash Piggy, Wash Me
emoji: 🐷
summary: Your child washes a ticklish toy, and the toy washes them back.
description: Piggy's tummy gets a rub, so your child's tummy gets one too. Trading washes this way gets everyone clean with less fuss. Any big plastic animal will do.
ageMin: 1
ageMax: 3
durationMin: 10
setupMin: 2
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 3
mess: medium
adult: joins
moments: [bath]
skills: [Helping and self-care, Playing together]
benefits:
  - Rubbing with a cloth is the first step toward washing themselves.
  - Doing a favor and getting one back feels fair and friendly.
supplies:
  - materialId: bath
    label: A shallow, warm bath
  - materialId: toy-animals
    label: A big plastic animal
  - materialId: washcloth
    label: A washcloth
hazards: []
steps:
  - Trot the toy up to your seated child and hand them the washcloth. Make it giggle wherever the cloth touches.
  - Hold the cloth under the toy's foot and let it wash the same part of your child.
  - Trade back and forth through feet, tummy, neck and ears. Have the toy sniff each clean part and sigh with joy.
  - Rinse the toy with a squeeze of the cloth, then your child. Lift them out to dry off together.
say:
  - Piggy's tummy. Rub, rub.
  - Now your tummy!
easier: Lay the cloth over the toy, so any pat counts as washing.
harder: Have the toy forget how, so your child must show it on their own body.
olderChild: Be the farm inspector, and point out pretend dirty spots on the toy for the little one.
keywords: [bath time, washing, body parts, doll bath, hates baths]
