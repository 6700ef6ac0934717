id: dry-diver
title: Dry Diver
emoji: 🐙
summary: Send a paper towel to the bottom of the bath and bring it back dry.
description: It looks like a magic trick, and your child can learn it in a minute. An upside-down cup is already full of air, so water cannot get in. Tilt it, and out comes a giant burp.
ageMin: 4
ageMax: 7
durationMin: 10
setupMin: 2
difficulty: medium
setting: indoor
playersMin: 2
playersMax: 3
mess: medium
adult: joins
moments: [bath]
skills: [Experimenting, Hand control]
benefits:
  - A dry diver is evidence that air takes up room.
  - Holding the cup level against the water's push takes a firm, even grip.
supplies:
  - materialId: bath
    label: A shallow, warm bath
  - materialId: plastic-cups
    label: 2 short plastic cups, clear if possible
  - materialId: paper-towels
    label: 3 paper towels
hazards: []
steps:
  - Scrunch a paper towel into a diver and wedge it deep in a dry cup. Check it stays put upside down.
  - Ask your seated child whether it will get wet. Have them push the cup straight down, mouth first, and lift it straight up.
  - Pull the diver out with your dry hand and touch it to their cheek.
  - Dive again, but tilt the cup at the bottom this time. Watch the air escape, then check on the poor diver.
  - Use the spare paper to perform the trick with magic words. Collect the soggy bits before draining.
say:
  - It went right under, and it's dry!
  - What was keeping the water out?
easier: Skip the diver and make big underwater burps with an empty cup.
harder: Sink the second cup, turn it mouth down, and pour air up into it from the first.
olderChild: null
keywords: [diving bell, submarine, magic trick, air, science, bath time]
