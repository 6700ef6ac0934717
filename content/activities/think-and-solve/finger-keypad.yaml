id: finger-keypad
title: Finger Keypad
emoji: 🖐️
summary: Press fingertips in the right order to crack a code that keeps growing.
description: Your hand is a lock with five keys, each with its own quiet beep. Every time your child gets in, the code becomes one press longer.
ageMin: 3
ageMax: 7
durationMin: 5
setupMin: 0
difficulty: medium
setting: either
playersMin: 2
playersMax: 3
mess: low
adult: leads
moments: [waiting, lying-down]
skills: [Memory, Focus and self-control]
benefits:
  - Repeating a longer and longer order stretches short-term memory.
  - One glance away loses the code, so eyes learn to stay put.
supplies: []
hazards: []
safetyNote: In a clinic waiting room, clean both sets of hands before and after.
steps:
  - Spread one hand. Let your child press each fingertip to hear its beep, from a deep thumb to a squeaky pinkie.
  - Tap a two-finger code with your other hand, and have them copy it.
  - Say "ding" if they match it, then show the same code with one more press. For a slip, buzz softly and show it again.
  - Open the lock with a hug after their longest code. Then let them set one on their own hand for you.
say:
  - Boop, beep, bip. Enter code.
  - Access granted!
easier: Use only your thumb and pinkie.
harder: Ask for the code backward.
olderChild: null
keywords: [sequence, restaurant, waiting room, airplane, robots]
