id: the-bored-royal
title: The Bored Royal
emoji: 👑
summary: Recline like royalty while your child brings invisible gifts to win the crown.
description: You own everything and are far too grand to sit up. Secretly, there is one kind of present you long for. Your sighs are the clues that lead your child to it.
ageMin: 4
ageMax: 7
durationMin: 15
setupMin: 0
difficulty: medium
setting: indoor
playersMin: 2
playersMax: 5
mess: low
adult: joins
moments: [lying-down]
skills: [Imagination, Problem solving]
benefits:
  - Carrying an unseen elephant takes both an idea and some acting.
  - Using each complaint to pick a better gift is reasoning.
supplies: []
hazards: [W-space]
steps:
  - Lie back as the king or queen. Secretly wish for a kind of gift, like something cold or something that flies.
  - Send your child across the room to a far land. They return dragging, leading or carrying an invisible present.
  - Have them bow and tell you what it is.
  - Admire it, then sigh out a clue. Try "A fine elephant, but it will never reach the clouds."
  - Cheer when a gift fits your wish, and hand over the invisible crown.
  - Offer the new royal presents from your pockets, still lying down, until you win it back.
say:
  - What have you brought me this time?
  - Put it with my other nine castles.
  - At last! Just what I wanted!
easier: Say your wish out loud and adore everything they bring.
harder: Have them mime each gift until you can tell what it is.
olderChild: null
keywords: [kings and queens, princess, prince, royalty, castle, tired parent]
