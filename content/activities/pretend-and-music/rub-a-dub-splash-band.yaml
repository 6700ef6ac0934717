id: rub-a-dub-splash-band
title: Rub-a-Dub Splash Band
emoji: 💦
summary: Play the bath like a drum, with pats, plops and a rhyme.
description: A flat hand goes splat and an upside-down cup goes bloop. Put them with an old tub rhyme and you have a band. Every verse earns one big splash.
ageMin: 1
ageMax: 3
durationMin: 10
setupMin: 1
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 3
mess: medium
adult: joins
moments: [bath]
skills: [Rhythm and dance, Singing, Using the senses]
benefits:
  - Splashing lets a child see, hear and feel each beat.
  - Saving a splash for the end shows that songs have a shape.
supplies:
  - materialId: bath
    label: A shallow, warm bath
  - materialId: plastic-cups
    label: A plastic cup
hazards: []
safetyNote: Dry the floor once your child is out and wrapped up, before they walk on it.
steps:
  - Pat the water steadily in front of your seated child until they join in. Keep your other hand at their back.
  - Chant to your pats, "Rub-a-dub-dub, three men in a tub, and who do you think they be?"
  - Go on, "The butcher, the baker, the candlestick maker, all putting out to sea!" Make one big splash on "sea."
  - Play it again, plunging the cup in rim first for bloops. Finish with a quiet verse of fingertip drips.
say:
  - Splish, splash!
  - Bloop!
  - Tiny drips.
easier: Fit your chant to whatever splashing your child does.
harder: Have them keep their hands still until the very last word.
olderChild: Drum on the bottom of the cup, and count the band in with one, two, three, four.
keywords: [nursery rhyme, bath song, water drums, water play]
