id: toy-car-wash
title: Toy Car Wash
emoji: 🧼
summary: Get the toy cars filthy, then run them through the wash.
description: A car wash needs dirty cars, so first comes a race through the mud. Your child scrubs and dries while you play a careless driver. You keep heading straight back into the muck.
ageMin: 2
ageMax: 5
durationMin: 20
setupMin: 4
difficulty: easy
setting: outdoor
playersMin: 2
playersMax: 4
mess: high
adult: joins
moments: []
skills: [Imagination, Hand control]
benefits:
  - Running a business for a customer gives a child a role to keep up.
  - Rubbing around tiny wheels takes nimble fingers.
supplies:
  - materialId: toy-vehicles
    label: 4 chunky plastic cars that can get wet
  - materialId: water-tray
    label: A tray with 2 cm (under an inch) of water
  - materialId: soil
    label: 4 handfuls of clean soil, with hard bits picked out
  - materialId: washcloth
    label: 2 washcloths, one to scrub and one to dry
hazards: [W-sun]
steps:
  - Wet the soil with a splash from the tray, and lay the dry cloth nearby. Drive the cars through the mud with your child.
  - Drive one up to the tray, honk and ask for the super wash.
  - Let your child scrub it and roll it onto the cloth to dry. Pay with a high five.
  - Drive off proudly and skid straight back into the mud. Join the line again, very sorry.
  - Close for the day when every car is parked and shining, and empty the tray.
say:
  - Could you do the wheels, please?
  - Oh no, not again!
easier: Hold each car still while your child swishes the cloth over it.
harder: Let your child invent three kinds of wash, each with its own noise and price.
olderChild: Build a muddy stunt track for the cars, then be the giant dryer, with full sound effects.
keywords: [washing cars, water play, messy play, vehicles, tuff tray]
