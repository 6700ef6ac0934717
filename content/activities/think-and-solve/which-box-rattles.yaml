id: which-box-rattles
title: Which Box Rattles?
emoji: 👂
summary: Shake a row of boxes to work out which ones have something inside.
description: Some boxes are silent, and some go clunk. Your child learns to let their ears decide which are worth opening. You just sit by and cheer each find.
ageMin: 1
ageMax: 2
durationMin: 5
setupMin: 2
difficulty: easy
setting: indoor
playersMin: 1
playersMax: 2
mess: low
adult: nearby
moments: []
skills: [Problem solving, Using the senses]
benefits:
  - Opening the noisy box first is reasoning from a clue.
  - Each shake tells ears and hands about something the eyes cannot see.
supplies:
  - materialId: small-boxes
    label: 4 small, light boxes with flaps, emptied of any liners
  - materialId: blocks
    label: 2 large blocks or hard, chunky toys
    alternatives: [toys]
hazards: []
safetyNote: Take a box away if it gets chewed, before soggy bits can come off.
steps:
  - Put a block in two of the boxes. Tuck all the flaps in loosely, so one tug will open them.
  - Settle your child on the floor within your reach. Shake an empty box and shrug, then shake a full one and gasp.
  - Leave all four for them to bat, shake and open. Call out what you hear, and greet each block that tumbles out.
  - Let them drop the blocks into any box they like, and finish with one big rattle.
say:
  - Shake, shake!
  - That one's quiet.
  - Something's in there!
easier: Offer one full box and one empty one, with the flaps open.
harder: Ask them to pick out only the noisy boxes, with no peeking.
olderChild: Reload the boxes in secret, then shake each in turn for the little one to choose from.
keywords: [sound boxes, mystery box, independent play, baby games]
