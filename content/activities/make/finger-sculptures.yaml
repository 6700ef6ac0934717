id: finger-sculptures
title: Finger Sculptures
emoji: 👐
summary: Fold your hands into a snail, a butterfly and a four-handed beast.
description: Ten fingers make a building set that is always with you. Learn three quick shapes, then put your hands together to invent bigger ones.
ageMin: 4
ageMax: 7
durationMin: 5
setupMin: 0
difficulty: medium
setting: either
playersMin: 2
playersMax: 4
mess: low
adult: leads
moments: [waiting]
skills: [Hand control, Imagination]
benefits:
  - Moving some fingers while others stay put builds nimble hands.
  - Your child learns to spot a creature in a simple shape.
supplies: []
hazards: []
safetyNote: Let your child move their own fingers, and skip any shape that pinches or aches.
steps:
  - Hold out two fingers like feelers, palm down, and rest your other fist on top. Have your child copy your snail.
  - Cross your wrists with palms toward you and hook your thumbs. Flutter your fingers for a butterfly.
  - Press your palms together, lace your fingers loosely and keep them straight. That's a hedgehog, with thumbs for a nose.
  - Build one big thing with all four hands. Try a spider, or a crocodile with a bird on its nose.
  - Let your child invent a shape and teach it to you. Then shake your fingers loose.
say:
  - My snail is coming to visit yours.
  - Where do you need my hand?
easier: Share each shape, so your child makes only the snail's shell or one wing.
harder: Change from snail to butterfly to hedgehog in three seconds.
olderChild: null
keywords:
  [hand shapes, hand animals, finger games, fine motor, minibeasts, queue]
