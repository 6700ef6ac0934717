id: foil-sculptures
title: Foil Sculptures
emoji: 🕺
summary: Tear and squeeze one sheet of foil into a shiny, bendy person.
description: Three tears and some scrunching turn tin foil into a figure that holds any pose. It can dive, dance or sit on the edge of the table.
ageMin: 4
ageMax: 7
durationMin: 15
setupMin: 1
difficulty: medium
setting: indoor
playersMin: 1
playersMax: 4
mess: low
adult: nearby
moments: []
skills: [Building, Hand control]
benefits:
  - Getting a figure to stay upright is a lesson in weight and support.
  - Foil rewards a light squeeze first and a firm one later.
supplies:
  - materialId: foil
    label: 3 sheets of foil, each about 30 cm (12 inches) long
hazards: []
safetyNote: Tear the sheets off yourself, because the edge on the box is sharp. Keep foil away from outlets.
steps:
  - Tear two slits about 10 cm (4 inches) down from the top edge of a sheet, making three flaps.
  - Tear one just as long up from the middle of the bottom edge, making two flaps.
  - Have your child gently scrunch the middle into a waist.
  - Tell them to squeeze the two bottom flaps into legs. The top three become an arm, a head and an arm.
  - Let them bend big, flat feet and try poses. Kneeling and sitting are the steadiest.
  - Offer the other sheets for a friend and a pet, then tour the silver statue show.
say:
  - Squeeze softly, so you can still change it.
  - That one looks ready to score a goal.
easier: Scrunch a whole sheet into a snake and bend it into shapes.
harder: Make two acrobats that hold each other up.
olderChild: null
keywords: [tin foil people, aluminum foil, modeling, statues, arts and crafts]
