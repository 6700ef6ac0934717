id: shadow-puppets
title: Shadow Puppets
emoji: 🔦
summary: Make hand shadows that meet, grow into giants and go to sleep.
description: Two fingers make a rabbit and a flat hand makes a goose. Moving toward the light makes either one enormous. Your child's tiny rabbit can always outgrow your goose.
ageMin: 3
ageMax: 7
durationMin: 10
setupMin: 1
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 3
mess: low
adult: joins
moments: [bedtime, lying-down]
skills: [Imagination, Hand control, Experimenting]
benefits:
  - Giving a shadow a voice turns a shape into a character.
  - Holding ears up while a mouth moves trains each finger.
supplies:
  - materialId: flashlight
    label: A flashlight
hazards: []
safetyNote: Aim the beam at the wall, away from eyes.
steps:
  - Dim the room and lie down together. Prop the flashlight so it shines past your hands onto a wall.
  - Show your child a rabbit, a fist with two fingers up. Make a goose by tapping your flat fingers on your thumb.
  - Have the goose boast that it is the biggest. Whisper to your child to move their rabbit toward the light.
  - Shrink away and beg to be friends. Wiggle up some new creatures together and let them meet.
  - Yawn each shadow to sleep by closing its hand, then click off the light.
say:
  - My, how you have grown!
  - Who is this with five wiggly legs?
easier: Let your child's open hand be a tickle monster.
harder: Hook thumbs to make a flying bird, and act out a story with three animals.
olderChild: null
keywords: [hand shadows, shadow play, torch, shadow theater, wind down]
