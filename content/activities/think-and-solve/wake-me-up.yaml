id: wake-me-up
title: Wake Me Up!
emoji: 😴
summary: You snore until your child makes a sound, then wake with a silly start.
description: Your child finds out that their voice is an alarm clock. Soon they start holding it back on purpose, grinning, until you are really snoring.
ageMin: 1
ageMax: 3
durationMin: 5
setupMin: 0
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 4
mess: low
adult: leads
moments: [lying-down]
skills: [Focus and self-control, Talking and listening]
benefits:
  - Saving a squeal for the right moment is the start of self-control.
  - Every sound gets an answer, which invites more sounds.
supplies: []
hazards: []
safetyNote: Only pretend to sleep, and keep one eye on your child. Sit up if you start to feel drowsy.
steps:
  - Lie on the floor beside your child and give a big yawn. Let your eyes droop and begin a whistling snore.
  - Wake at any noise they make, even a grunt. Splutter, look around and wish them good morning.
  - Nod off again in the middle of a word. Wake gently for a small sound and wildly for a big one.
  - Keep it going for six or seven naps, then stretch and stay awake.
say:
  - So sleepy.
  - Oh! Who's that?
  - Good morning!
easier: Wake by yourself after three snores, until they catch on.
harder: Ask them to wait for three whole snores before they shout.
olderChild: Count the snores on your fingers, then signal the little one to shout with you.
keywords: [sleeping game, tired parent, sick day, cause and effect, snoring]
