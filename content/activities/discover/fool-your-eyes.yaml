id: fool-your-eyes
title: Fool Your Eyes
emoji: 👀
summary: Make a thumb jump and a fingertip float, with nothing but your hands.
description: Each eye sees a slightly different picture, and that lets you play tricks on your brain. These optical illusions take a few tries. Once they click, your child will want to teach everyone.
ageMin: 6
ageMax: 7
durationMin: 10
setupMin: 0
difficulty: hard
setting: either
playersMin: 2
playersMax: 5
mess: low
adult: leads
moments: [waiting, lying-down]
skills: [Using the senses, Experimenting]
benefits:
  - Switching eyes reveals two views that the brain usually blends.
  - Trying a task with one eye and then both shows why we have a pair.
supplies: []
hazards: []
safetyNote: Keep fingers a hand's length from eyes, and rest if anyone's eyes feel tired.
steps:
  - Have your child cover one eye and hide something far away behind a raised thumb. Swap eyes, and the thumb jumps.
  - Ask them to touch their two pointer fingertips together, level with their eyes and a forearm's length away.
  - Tell them to gaze past the fingers at something distant. A stubby extra finger appears in the middle.
  - Have them part their fingertips a tiny bit, still gazing beyond. The extra piece floats in the air.
  - Hold up your own finger for them to tap quickly from above, with one eye covered. Try with both eyes, and the misses stop.
  - Let them teach you their favorite, as if you had never heard of it.
say:
  - Look through your fingers, far, far away.
  - It has a nail at both ends!
easier: Stay with the jumping thumb, and use it to make people's heads vanish.
harder: Use three fingers on each hand and float three pieces at once.
olderChild: null
keywords:
  [optical illusions, floating finger, magic trick, human body, restaurant]
