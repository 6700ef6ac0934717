id: ant-to-the-elbow
title: Ant to the Elbow
emoji: 🐜
summary: With eyes shut, say stop when a creeping finger reaches the bend of your arm.
description: It sounds too easy, but nearly everyone says stop too soon. The skin on an arm is poor at telling where a slow touch is. The gentle tracing is soothing as well.
ageMin: 4
ageMax: 7
durationMin: 5
setupMin: 0
difficulty: medium
setting: either
playersMin: 2
playersMax: 2
mess: low
adult: joins
moments: [bedtime, waiting, lying-down]
skills: [Using the senses, Focus and self-control]
benefits:
  - Your child finds out that skin can be fooled, just like eyes.
  - Holding back the word stop takes quiet, close attention.
supplies: []
hazards: []
safetyNote: Ask before you start, and keep away from sore or itchy skin.
steps:
  - Rest your child's bare arm palm up. Touch the crease inside the elbow and call it the ant's house.
  - Have them shut their eyes. Creep one fingertip up from the wrist in tiny zigzags, taking about twenty seconds.
  - Freeze when they say the ant is home. Let them look at how far it still has to go.
  - Offer your own arm and find out if you do any better.
  - Try the other arm, then walk the ant all the way home and fold the elbow to tuck it in.
say:
  - Say stop when it gets to the door.
  - Three whole fingers short!
easier: Slide in a straight line with a firmer touch.
harder: Test a fast ant against a slow one to learn which fools people more.
olderChild: null
keywords: [touch illusion, elbow game, five senses, human body, quiet game]
