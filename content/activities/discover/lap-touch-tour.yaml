id: lap-touch-tour
title: Lap Touch Tour
emoji: 👆
summary: Give every texture within reach its own sound as your child strokes it.
description: Smooth things go wheee, bumpy things go dub-dub-dub, and soft things sigh. Your child's finger plays you like an instrument. Everything you need is already within reach of your seat.
ageMin: 1
ageMax: 3
durationMin: 5
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 3
mess: low
adult: leads
moments: [waiting]
skills: [Using the senses, Talking and listening]
benefits:
  - Stroking one surface after another sharpens the sense of touch.
  - Words like bumpy arrive just as the finger feels them.
supplies: []
hazards: []
safetyNote: Move hot drinks and anything small or sharp out of reach before your child sits on your lap.
steps:
  - Settle your child on your lap. Slide your finger along something smooth, like your thumbnail, and whisper wheee.
  - Offer it to them, and make the sound only while their finger moves.
  - Visit your knuckles for a bumpy dub-dub-dub, then your hair for a soft ahh. Try a cuff, a seam and the seat.
  - Follow wherever their hand goes next. End the tour on their own cheek, with the softest sigh of all.
say:
  - So smooth.
  - Bumpy, bumpy knuckles!
easier: Brush each texture across your child's open palm.
harder: Make a sound first and let them find something that matches it.
olderChild: Hunt your own outfit for a new texture, and invent its noise for the little one.
keywords: [textures, sensory, lap game, waiting room, restaurant]
