id: youre-the-conductor
title: You're the Conductor
emoji: 🎼
summary: Sing high, low, fast and slow as your child's hands command.
description: You are the whole orchestra, and you must obey. One small hand can send your voice to the ceiling or cut it off mid-note. Children use this power without mercy.
ageMin: 3
ageMax: 7
durationMin: 5
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 6
mess: low
adult: joins
moments: [lying-down]
skills: [Singing, Rhythm and dance]
benefits:
  - Linking hand height with pitch makes high and low notes visible.
  - Waving the beat shows how speed changes a tune.
supplies: []
hazards: []
safetyNote: Have the conductor stand a big step away, so that waving hands miss your face.
steps:
  - Lie back where you can see your child. Sing "laaa," following their hand higher and lower.
  - Agree that a closed fist means silence. Let them test it as often as they like.
  - Start any song, singing one word for each wave. Speed up and slow down just as they conduct.
  - Trade jobs and conduct their voice from where you are.
  - Finish on one long note together, then applaud while the conductor bows.
say:
  - The orchestra is ready, Maestro.
  - I can't go any higher!
easier: Use two signals, an open hand to sing and a fist to stop.
harder: Have one hand set the speed while the other sets loud and soft.
olderChild: null
keywords: [orchestra, conducting, high and low, choir, tired parent]
