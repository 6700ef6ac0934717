id: sleeping-model-portrait
title: Sleeping Model Portrait
emoji: 🖼️
summary: Lie very still while your child draws you and your dream.
description: An artist needs a model who hardly moves, and you are perfect for the job. Your child studies you closely, then adds whatever they think you dream about.
ageMin: 3
ageMax: 7
durationMin: 10
setupMin: 1
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 4
mess: low
adult: joins
moments: [lying-down, bedtime]
skills: [Drawing and creating, Focus and self-control]
benefits:
  - Drawing from life adds details that memory skips.
  - Glancing between you and the page holds attention on one task.
supplies:
  - materialId: paper
    label: 2 sheets of paper
  - materialId: crayons
    label: A handful of crayons
    alternatives: [pencil]
hazards: []
steps:
  - Lie down in a grand pose, facing your child. Have them sit on the floor with the paper.
  - Ask the artist to start with the shape of your head.
  - Mention one thing at a time to look at, like your eyebrows or your sleeves. Let them scold you if you move.
  - Ask for a big bubble above your head, with a silly dream inside.
  - Have them sign it any way they like and turn it around. Guess what you were dreaming.
say:
  - Please, great artist, may I scratch my nose?
  - You even noticed my ears.
easier: Ask for a circle with two eyes, and have your child tell you the dream.
harder: Try a second portrait without once looking down at the paper.
olderChild: null
keywords: [portrait, drawing people, artist, tired parent, quiet time]
