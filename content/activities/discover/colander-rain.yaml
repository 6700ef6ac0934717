id: colander-rain
title: Colander Rain
emoji: 🚿
summary: Lift a colander out of the bath and make it rain on hands and knees.
description: A colander turns bath water into a warm shower that fades to drips. Your child feels the tickle, tries to grab the streams, and learns how to start it again.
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
skills: [Using the senses, Experimenting]
benefits:
  - Your child sees, hears and feels the same shower all at once.
  - Dunking and lifting again tests whether the rain always comes.
supplies:
  - materialId: bath
    label: A shallow, warm bath
  - materialId: colander
    label: A plastic colander
hazards: []
steps:
  - Sit your child in the bath and kneel alongside. Sink the colander, then lift it chest high so it pours.
  - Hold your hand under the rain and wait for theirs. Move the cloud over knees and toes, keeping faces dry.
  - Go quiet as the shower slows, and listen for the very last drip.
  - Share the handles and lift one more cloud together. Let this one rain on your arm.
say:
  - Here comes rain!
  - Drip, drip, stop.
easier: Keep the rain at the far end until your child reaches toward it.
harder: Ask them to stop the rain by covering the holes with their hands.
olderChild: Give the weather report, then drum thunder on the side before each shower.
keywords: [bath time, water play, sensory, weather, strainer]
