id: blow-and-pop-bubbles
title: Blowing Bubbles
emoji: 🌬️
summary: Watch bubbles drift, then catch one on the wand for your child to pop.
description: Bubbles shine, wobble and vanish at a touch. Catching one on the wand holds it still, so even a child who cannot walk gets to pop it.
ageMin: 1
ageMax: 5
durationMin: 10
setupMin: 1
difficulty: easy
setting: outdoor
playersMin: 2
playersMax: 6
mess: medium
adult: leads
moments: []
skills: [Experimenting, Hand control]
benefits:
  - One touch and it is gone, which is cause and effect at its clearest.
  - Aiming a fingertip at a drifting target links eye and hand.
supplies:
  - materialId: bubble-mix
    label: A bottle of bubble mix with its wand
hazards: [W-sun]
safetyNote: Hold the bottle, cap and wand yourself. Soapy paving is slippery, so play on grass, far from traffic and water.
steps:
  - Kneel beside your child with the breeze behind you both. Blow a cloud of bubbles away from their face and watch them go.
  - Catch one on the wet wand and hold it at tummy height. Look at its colors until a finger pops it.
  - Blow the next batch low down. Show new ways to pop, with a clap, an elbow or a foot.
  - Finish with one giant bubble, blown as slowly as you can. Wave as it floats off.
say:
  - Up, up, up.
  - Pop! All gone.
  - More bubbles?
easier: Sit your child on your lap and land a bubble on their knee.
harder: Wet one of your hands with mix, and have them guess which hand can hold a bubble unbroken.
olderChild: Guard the sky, and clap every bubble that flies too high for the little one.
keywords: [bubbles, blowing bubbles, bubble chase, backyard, garden, summer]
