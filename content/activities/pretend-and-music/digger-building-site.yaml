id: digger-building-site
title: Digger Construction Site
emoji: 🚜
summary: Clear a road through a landslide so the stuck truck can get home.
description: A mountain of sand has blocked the only road. Your child's crew has to dig, haul and flatten a way through. You are the boss on the radio, with one more job each time.
ageMin: 2
ageMax: 5
durationMin: 20
setupMin: 2
difficulty: easy
setting: outdoor
playersMin: 1
playersMax: 4
mess: medium
adult: nearby
moments: []
skills: [Imagination, Building]
benefits:
  - Rescuing a stuck truck gives digging a story with an ending.
  - Packing a road firm shows what makes loose ground hold.
supplies:
  - materialId: sand
    label: A sandbox or patch of sand
  - materialId: toy-vehicles
    label: 2 toy diggers or trucks
  - materialId: spoons
    label: A big spoon for a shovel
    alternatives: [plastic-cups]
hazards: [W-sun]
safetyNote: Look through the sand first for anything sharp, small or left by an animal.
steps:
  - Smooth a road in the sand as long as your leg. Park a truck at one end and dump a heap across the middle.
  - Talk into your fist like a radio. Report the landslide and call for your child's digger.
  - Let them scoop the heap away, pat the road flat and test it with the truck.
  - Radio in the next job, such as a hole to fill or a ramp to build. Give them time for their own ideas.
  - Whistle for the end of the shift, and have the crew park in a row.
say:
  - Boss to digger. Can you hear me?
  - The road is open! Over and out.
easier: Make a heap small enough to bulldoze in one push.
harder: Order a road that winds to the top of a hill, with a wall along the edge.
olderChild: Build a second road from the far side, and plan it to meet the little one's road exactly.
keywords: [diggers, building site, trucks, sandpit, small world, excavator]
