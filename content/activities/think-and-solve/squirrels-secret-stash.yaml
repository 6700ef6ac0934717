id: squirrels-secret-stash
title: Squirrel's Secret Stash
emoji: 🐿️
summary: Bury your winter food, have a nap, then remember where you put it.
description: Real squirrels use landmarks to find what they buried. Your child does the burying here, so the challenge is to dig in the right place the first time.
ageMin: 2
ageMax: 6
durationMin: 15
setupMin: 2
difficulty: medium
setting: outdoor
playersMin: 2
playersMax: 4
mess: medium
adult: joins
moments: []
skills: [Memory, Imagination]
benefits:
  - Saying where something went is a trick that helps it stick.
  - Living through a squirrel's year gives the digging a story.
supplies:
  - materialId: sand
    label: A sandbox or patch of clean sand
  - materialId: blocks
    label: 3 large blocks for each squirrel
    alternatives: [toys]
hazards: [W-sun]
safetyNote: Look through the sand first for anything sharp, small or left by an animal.
steps:
  - Hand your child the blocks and explain that this is their food for the winter.
  - Have them bury each in its own shallow hole. Name the place together, such as in the corner or next to my foot.
  - Smooth over all the sand. Scamper once around the edge, then curl up for a short, shivery sleep.
  - Wake up hungry. Ask them to point to a spot before they dig there.
  - Pile up the feast, and brush off your paws after a few more winters.
say:
  - This one's going right by the edge.
  - First try! What a clever squirrel.
easier: Bury just one, and leave a little mound on top.
harder: Bury six, and dig them up in the order they went in.
olderChild: Play the crow who spies on the grown-up's burying, then digs up that stash from memory.
keywords: [sandpit, sandbox, beach, digging, fall, woodland animals]
