id: firefighter-call-out
title: Firefighter to the Rescue
emoji: 🚒
summary: Wake to the alarm, pull on your gear and soak the chalk flames.
description: The crew has just fallen asleep when the bell rings again. Your child races to the scene and squeezes out every flame. A chalk cat is counting on them.
ageMin: 3
ageMax: 6
durationMin: 20
setupMin: 4
difficulty: easy
setting: outdoor
playersMin: 2
playersMax: 4
mess: medium
adult: joins
moments: [energy]
skills: [Imagination, Running and jumping]
benefits:
  - Acting out alarm, rescue and return gives pretend play a plot.
  - Racing back for refills packs in lots of short sprints.
supplies:
  - materialId: chalk
    label: 2 pieces of chunky chalk
  - materialId: sponge
    label: A big sponge
    alternatives: [washcloth]
  - materialId: water-tray
    label: A tray with 2 cm (under an inch) of water
hazards: [W-sun]
safetyNote: Play on rough paving away from all vehicles, in shoes that grip when wet.
steps:
  - Chalk a house on the ground, with a cat and five hand-sized flames. Sit by the tray, five steps away, at the station.
  - Have your child snore beside you. Ring the alarm and call out pretend boots, coat and helmet to put on.
  - Send them off, siren wailing, with the wet sponge. They squeeze and scrub each flame away, coming back to refill.
  - Meow your thanks when the cat is saved. Draw a new blaze on a dry patch, and ring again just as they doze off.
  - Award an invisible medal after three calls, and tip the tray over the last sparks.
say:
  - Ding, ding! Fire at the cat's house!
  - Is the roof out yet?
easier: Draw one big flame right next to the station.
harder: Number the flames and have the crew put them out in order.
olderChild: Be the dragon who keeps sneezing new chalk flames onto the house.
keywords: [firefighters, fireman, fire engine, fire truck, water play, rescue]
