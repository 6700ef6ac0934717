id: flashlight-firefly
title: Flashlight Firefly
emoji: 🔦
summary: A spot of light lands nearby and waits for your child to pat it.
description: In a dim room, the beam of a flashlight becomes a slow, friendly firefly. When your child covers it, it turns up on top of their hand. That puzzle never gets old.
ageMin: 1
ageMax: 3
durationMin: 5
setupMin: 1
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 3
mess: low
adult: leads
moments: [bedtime, lying-down]
skills: [Using the senses, Focus and self-control]
benefits:
  - Patting a light shows that some things can be seen but never felt.
  - Following one slow spot holds attention as the day winds down.
supplies:
  - materialId: flashlight
    label: A flashlight
hazards: []
safetyNote: Hold the flashlight yourself, with the beam out of eyes. Leave enough light to see the floor, and stay awake.
steps:
  - Dim the room and lie on the floor beside your child. Shine a small spot just in front of them.
  - Jiggle the spot until they pat it. Point out the firefly, now sitting on their hand.
  - Glide it slowly to their foot, your tummy or the wall. Let them catch it every time.
  - Lower the flashlight to the floor so the spot shrinks to nothing. Whisper that the firefly is asleep.
say:
  - Hello, firefly.
  - On your toes!
  - Night night, light.
easier: Keep the spot still on your palm, right within reach.
harder: Cover the beam, aim somewhere new, and let them search when it comes back.
olderChild: Cup your hands under the firefly and carry it slowly over to the little one.
keywords: [torch, flashlight play, light and dark, catch the light, wind down]
