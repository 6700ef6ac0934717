id: leaf-crunch-test
title: Leaf Crunch Test
emoji: 🍂
summary: On a dry fall day, squeeze leaves one at a time to find the loudest crunch.
description: Some leaves crackle and some fold without a whisper. Your child tests them one by one and starts to spot the noisy kind. The crumbs make confetti for the ending.
ageMin: 2
ageMax: 4
durationMin: 5
setupMin: 0
difficulty: easy
setting: outdoor
playersMin: 2
playersMax: 4
mess: medium
adult: joins
moments: []
skills: [Noticing nature, Using the senses]
benefits:
  - Comparing fresh and dry leaves shows how they change after falling.
  - Your child links how something looks with how it will sound.
supplies:
  - materialId: leaves
    label: About 10 fallen leaves from a tree you know, some dry and some fresh
hazards: [W-sun]
steps:
  - Crouch under a tree and call for quiet. Slowly crush a curly brown leaf in your fist.
  - Give your child a soft, fresh one to squeeze. Look puzzled at the silence, and offer a dry one.
  - Let them choose more from your pile to test. Shout "crunch" for the loud ones and whisper "floppy" for the rest.
  - Rub the crunchy ones into crumbs, down by your knees. Sprinkle them around the trunk as the tree's dinner.
say:
  - That was the loudest yet!
  - This one just bends.
easier: Set each leaf on the ground to test with one stomp.
harder: Ask them to call crunchy or floppy before they touch it.
olderChild: Search out a champion leaf, and hold a crunch contest against the little one's best.
keywords: [autumn, fall, leaves, seasons, sensory]
