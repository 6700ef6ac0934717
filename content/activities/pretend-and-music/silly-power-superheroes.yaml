id: silly-power-superheroes
title: Silly Power Superheroes
emoji: 🦸
summary: Save the city again and again with one nearly useless superpower.
description: Anyone can stop a runaway bus with super strength. Your child has to do it by turning things into pudding. Every emergency needs a dash, a pose and a clever idea.
ageMin: 4
ageMax: 7
durationMin: 15
setupMin: 0
difficulty: medium
setting: either
playersMin: 2
playersMax: 5
mess: low
adult: leads
moments: [energy]
skills: [Imagination, Problem solving, Running and jumping]
benefits:
  - Keeping to one odd power pushes a story somewhere new.
  - Finding many uses for the same tool is flexible thinking.
supplies: []
hazards: [W-space]
safetyNote: Heroes fly with their feet on the floor, and their costumes are invisible.
steps:
  - Offer a choice of powers, such as giant sneezes, stretchy hair or turning things into pudding.
  - Have your child pick a hero name and practice a landing pose.
  - Cry for help from across the room. Start with a kitten stuck in a tree.
  - Let them fly a lap, land and act out a rescue using only that power. Any idea works if they can explain it.
  - Report a runaway bus, a broken bridge and a falling moon, each from a new spot.
  - Interview the hero for the evening news.
say:
  - Only Captain Sneeze can save us now!
  - How will pudding help here?
easier: Suggest two ways to use the power, and let them pick.
harder: Make each rescue cause the next emergency, like a town now covered in pudding.
olderChild: null
keywords: [superheroes, rescue, role play, improv, superpowers]
