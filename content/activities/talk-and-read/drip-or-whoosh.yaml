id: drip-or-whoosh
title: Drip or Whoosh?
emoji: 💧
summary: Your child orders tiny drips or a big pour with a sound or a point.
description: Two noisy words get two very different results in the bath. Any try at either one works right away, which is a great reason to try again.
ageMin: 1
ageMax: 3
durationMin: 5
setupMin: 2
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 3
mess: low
adult: leads
moments: [bath]
skills: [Talking and listening, Sounds and letters]
benefits:
  - A choice of two gives your child an easy way to tell you something.
  - A short "drip" and a long "whoosh" are easy sounds to tell apart.
supplies:
  - materialId: bath
    label: A shallow, warm bath
  - materialId: plastic-cups
    label: A plastic cup
hazards: []
steps:
  - Sit your child in the bath and let drops fall from your fingers onto their knee. Say "drip, drip" in a tiny voice.
  - Empty the cup over the same knee with a long, deep "whoosh." Show both a few times.
  - Hold up wet fingers and the full cup, and wait. Take any look, reach or sound as an order, and say it as you deliver.
  - Move on to hands and tummy, keeping their face dry. Let them give your arm the final whoosh.
say:
  - Drip or whoosh?
  - You said whoosh!
easier: Use only the cup, and pour whenever they look at you for more.
harder: Ask for orders of two or three words, like "big whoosh toes."
olderChild: Hold out your arm and order a drip or a whoosh, so the little one hears how it's done.
keywords: [bathtub, first words, water play, making choices]
