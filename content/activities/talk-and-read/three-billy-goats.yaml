id: three-billy-goats
title: Three Billy Goats Gruff
emoji: 🐐
summary: Retell the troll story with a towel for a bridge.
description: In this Norwegian folk tale, three goats talk their way past a hungry troll. Your child plays all three, and you lie by the bridge and grumble.
ageMin: 3
ageMax: 6
durationMin: 10
setupMin: 1
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 4
mess: low
adult: leads
moments: [lying-down]
skills: [Stories, Imagination]
benefits:
  - A scene that repeats three times is easy to learn and retell.
  - Each goat needs its own voice and walk.
supplies:
  - materialId: towel
    label: A big towel
    alternatives: [blanket]
hazards: [W-space]
safetyNote: Cloth slides on a hard floor. With no carpet, play on an invisible bridge instead.
steps:
  - Spread the towel on carpet as a bridge, and lie beside it. Explain that three goats want to cross, and you are the troll.
  - Have your child tiptoe on as the tiny goat. Growl, "Who's on my bridge? You look like lunch!"
  - Whisper their line, "Wait for the next goat, it's bigger!" Let them pass, then repeat with the middle goat.
  - Call for the biggest goat, who stomps on and bellows, "Go away, troll!"
  - Roll off down the river with a wail, while the goat munches happily ever after.
say:
  - Trip, trap, trip, trap.
  - Why should I let you cross?
easier: Say the goat's lines together, and make the troll more sleepy than scary.
harder: Have each goat think up a new reason not to be eaten.
olderChild: Take over as the troll, and ask each goat one silly question before it may cross.
keywords:
  [billy goats gruff, fairy tale, folk tale, troll, acting out stories, norway]
