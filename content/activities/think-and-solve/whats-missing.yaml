id: whats-missing
title: What's Missing?
emoji: ❓
summary: Study a few toys, cover them up and name the one that vanishes.
description: Also known as Kim's game, this feels like a magic show. You whisk one thing away inside the cloth, and your child stares at the gap until it comes to them.
ageMin: 3
ageMax: 7
durationMin: 10
setupMin: 2
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 6
mess: low
adult: leads
moments: []
skills: [Memory, Talking and listening]
benefits:
  - Picturing the full row again strengthens visual memory.
  - Naming things and solving hints adds describing words.
supplies:
  - materialId: toys
    label: 4 to 10 different toys, each about fist size
  - materialId: towel
    label: A towel
    alternatives: [pillowcase]
hazards: [W-size]
steps:
  - Set four toys in a row. Have your child touch each one and say its name.
  - Spread the towel over them. Pinch one toy through the cloth and carry it off as you uncover the rest.
  - Ask what has gone. Give a hint if needed, or let them feel the lump.
  - Shake it out with a flourish. Add one more toy after every two right answers.
  - Let your child do the vanishing for the last few rounds.
say:
  - Take a picture with your eyes.
  - It was next to the horse.
easier: Use three toys, and chant their names twice before covering them.
harder: Use ten, and shuffle them under the towel before one disappears.
olderChild: null
keywords: [kim's game, memory tray, party games, magic trick, quiet time]
