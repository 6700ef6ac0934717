id: bath-toy-lifeboat
title: Bath Toy Lifeboat
emoji: 🚤
summary: Work out how to scoop up toys that keep bobbing away.
description: Bash a floating toy and it escapes. Sneak underneath and it is saved. Your child gets a whole bath time to figure out the difference.
ageMin: 1
ageMax: 3
durationMin: 10
setupMin: 2
difficulty: medium
setting: indoor
playersMin: 2
playersMax: 3
mess: low
adult: joins
moments: [bath]
skills: [Problem solving, Hand control]
benefits:
  - Finding the motion that works is a first lesson in using tools.
  - Raising a load without tipping it takes two steady hands.
supplies:
  - materialId: bath
    label: A shallow bath
  - materialId: colander
    label: A small plastic colander or bowl
    alternatives: [plastic-bowls]
  - materialId: toys
    label: 3 chunky toys that float, with no batteries
hazards: []
steps:
  - Sit your child in the bath and float the toys by their knees. Have one toy call for help in a tiny voice.
  - Slide the colander under that toy and raise it slowly. Tip the toy back in and hand your child this lifeboat.
  - Let them swipe, dunk and try again. Nudge strays back, so they can stay seated without leaning.
  - Hold out your hands to take each rescued toy. When everyone is ashore, it is your child's turn to be scooped out.
say:
  - Help, help!
  - Under and up.
  - Saved!
easier: Hold the colander while they load the toys in by hand.
harder: Name one toy to rescue without picking up any of the others.
olderChild: Kneel beside the tub and do the voices, calling for help and thanking the little one for each rescue.
keywords: [bath time, fishing, boats, scooping, rescue]
