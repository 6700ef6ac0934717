id: two-hands-one-foot
title: Two Hands, One Foot
emoji: 🙃
summary: Call out body parts, and only those may touch the floor.
description: Each call is a puzzle that your child solves with their whole body. You only need your voice, so you can run the game lying down.
ageMin: 4
ageMax: 7
durationMin: 10
setupMin: 0
difficulty: medium
setting: either
playersMin: 2
playersMax: 6
mess: low
adult: leads
moments: [lying-down]
skills: [Balance, Problem solving]
benefits:
  - Odd poses show how spreading out or tucking in keeps you from toppling.
  - Most calls have several answers to be found by trying.
supplies: []
hazards: [W-space]
safetyNote: Play on carpet or grass, and never call the head or hands alone.
steps:
  - Get comfortable and explain that only the parts you name can touch the ground.
  - Start with two feet and one hand. Count to three while your child holds the shape.
  - Move on to two hands and one foot, then two knees and one elbow. Try just a bottom, or just a tummy.
  - Repeat an old call and ask for a different shape, perhaps facing the ceiling.
  - Make the last call "everything," so they end up flat out like you.
say:
  - I never thought of doing it that way.
  - Hold it, hold it, and flop!
easier: Always leave at least three parts on the ground.
harder: Call only a number, and have them find three ways to balance on that many parts.
olderChild: null
keywords: [balancing, body parts, tired parent, sick day, gymnastics]
