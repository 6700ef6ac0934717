id: muddled-fairy-wishes
title: Muddled Fairy Wishes
emoji: 🧚
summary: Make a wish so clear that even a muddled fairy can't get it wrong.
description: Your child wishes for a puppy and gets one as big as a bus. They fix the wish, and now it is small but it moos. Outsmarting the fairy takes a very careful wish.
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
moments: [car, waiting, cooking, lying-down]
skills: [Imagination, Talking and listening]
benefits:
  - Picturing each mix-up builds vivid scenes out of nothing.
  - Repairing a wish calls for more and more exact words.
supplies: []
hazards: [W-car, W-kitchen]
steps:
  - Explain in a fluttery voice that it's your first day as a fairy. Offer your child three wishes.
  - Say "ting" and describe what arrives, with one thing wrong. Change its size, its sound or what it is made of.
  - Let them wish again more carefully. Fix that mistake and make a different one.
  - Get it perfect on the third or fourth try, and ask what they will do with it.
  - Pass the invisible wand over after three wishes, and make a wish for them to muddle.
say:
  - You never said it shouldn't be made of soup.
  - Ting! Is that better?
easier: Make one mistake for each wish, then put it right.
harder: Bring back any old mistake that they forget to rule out in the new wish.
olderChild: null
keywords: [fairies, magic, genie, three wishes, unicorns, travel game]
