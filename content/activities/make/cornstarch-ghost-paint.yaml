id: cornstarch-ghost-paint
title: Cornstarch Ghost Paint
emoji: 👻
summary: Brush on faint, wet marks and watch them dry into bright white pictures.
description: This homemade chalk paint hardly shows at first. As the ground dries, every stroke turns white, and the first ghost appears behind your back. It works best on a warm, dry day.
ageMin: 3
ageMax: 7
durationMin: 20
setupMin: 3
difficulty: easy
setting: outdoor
playersMin: 2
playersMax: 4
mess: high
adult: joins
moments: []
skills: [Drawing and creating, Experimenting]
benefits:
  - Big strokes on the ground bring the whole arm into drawing.
  - Your child sees what gets left behind when something dries.
supplies:
  - materialId: cornstarch
    label: 4 tablespoons of cornstarch
  - materialId: water
    label: 1 cup (240 ml) of water, and a bottle more to rinse
  - materialId: plastic-bowls
    label: A small plastic bowl
  - materialId: paintbrush
    label: A wide brush each
hazards: [W-sun]
safetyNote: Use a patio or playground that no car can reach. Step around the wet patches, which are slippery.
steps:
  - Stir the cornstarch into the water yourself, until it is thin and smooth. Carry the bowl to some dark, dry paving.
  - Have your child brush on a big, blobby ghost with wavy arms. Swirl up the bottom of the bowl with each dip.
  - Move along and add its family, its pets or anything else they like.
  - Creep back after ten minutes to see who has turned white. Let your child name each one and give it a spooky voice.
  - Rinse the ghosts away when the haunting is over, and empty the bowl.
say:
  - Something is appearing around the edges.
  - What shall we call this one?
easier: Let your child paint any dots and swooshes, and call them ghost tracks.
harder: Paint a secret picture or word for the other person to guess as it appears.
olderChild: null
keywords: [cornflour, chalk paint, halloween, messy play, summer]
