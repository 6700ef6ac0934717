id: catch-the-wind
title: Catch the Wind
emoji: 💨
summary: Hold a pillowcase open to the breeze and let your child squash the air out.
description: Wind is invisible until you trap some. The pillowcase swells into a fat, wobbly pillow of nothing. One pat from your child and it sighs flat again.
ageMin: 1
ageMax: 4
durationMin: 5
setupMin: 1
difficulty: easy
setting: outdoor
playersMin: 2
playersMax: 4
mess: low
adult: leads
moments: []
skills: [Noticing nature, Experimenting]
benefits:
  - Swaying branches and a flapping cloth show what the wind is up to.
  - Squashing the puffed cloth proves there was something inside.
supplies:
  - materialId: pillowcase
    label: A light, tightly woven pillowcase
hazards: [W-sun]
safetyNote: Keep the pillowcase off heads. Stay in when gusts could bring branches down.
steps:
  - Sit your child on open grass and face the breeze together. Point to whatever is moving, like treetops or their hair.
  - Hold the pillowcase wide open into the wind until it fills. On a still day, fill it with one big swoop.
  - Bunch the opening shut and quickly offer the puffy end. Let your child pat or hug it flat, then catch more.
  - Set the last catch free. Hold one corner each and let the cloth flap goodbye.
say:
  - Whoo, windy!
  - Got some!
  - Squash it!
easier: Let the flapping end brush your child's hands while they sit in your lap.
harder: Have them hold it open and turn until they find where the wind comes from.
olderChild: Run into the breeze with the pillowcase wide open, and bring your catch to the little one.
keywords: [wind play, windy day, weather, windsock, air]
