id: mirror-faces
title: Mirror Faces
emoji: 😮
summary: Sit cheek to cheek at a mirror and wipe on one feeling after another.
description: Your hand passes over your face and a new feeling appears. Your child can watch your face and their own side by side. Soon they will be doing the wiping.
ageMin: 1
ageMax: 3
durationMin: 5
setupMin: 0
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 3
mess: low
adult: leads
moments: []
skills: [Feelings and calming, Playing together]
benefits:
  - Hearing happy while seeing a grin gives the feeling a name.
  - Being copied tells your child that you really see them.
supplies:
  - materialId: mirror
    label: A wall mirror or an unbreakable one
hazards: []
safetyNote: Avoid a leaning mirror, which can tip. Hold your child in your arms if the mirror is high.
steps:
  - Bring your child to the mirror and wave at the two people in there.
  - Slide a hand down over your face to reveal a huge smile, and name it. Wipe again for surprised, then sleepy, then sad.
  - Let their hand do the wiping. Whenever they make a face of their own, copy it exactly.
  - Wipe back to happy, squash your cheeks together, and blow the mirror people a kiss.
say:
  - Happy face!
  - Oh! So surprised.
  - Who is that?
easier: Just smile, stick out your tongue, and give your child time to try.
harder: Tell a tiny story, like "your tower fell down," and make the face that fits.
olderChild: Duck out of view and pop into the mirror with a new feeling for the little one to see.
keywords: [funny faces, emotions, making faces, copying, expressions]
