id: box-rocket-mission
title: Box Rocket Mission
emoji: 🚀
summary: Draw a control panel, then fly a mission where every control gets used.
description: Your child designs the rocket and decides what each switch does. You are Mission Control, with a problem for every one of them. There is a planet to explore before the trip home.
ageMin: 4
ageMax: 7
durationMin: 65
setupMin: 5
long: project
difficulty: medium
setting: indoor
playersMin: 2
playersMax: 3
mess: medium
adult: joins
moments: []
skills: [Imagination, Drawing and creating, Problem solving]
benefits:
  - Keeping one story going from launch to landing deepens pretend play.
  - Drawing controls that will be used gives every mark a meaning.
supplies:
  - materialId: large-box
    label: An open box big enough to sit in, with no staples
  - materialId: markers
    label: Washable markers
    alternatives: [crayons]
  - materialId: paper
    label: 8 sheets of paper
  - materialId: tape
    label: Masking tape
hazards: [W-space]
safetyNote: The top of the rocket stays open for the whole flight.
steps:
  - Spend 20 minutes building together. Tape on paper fins and torn paper flames, and write the rocket's name.
  - Have your child draw six controls inside and tell you what each does. Crumple spare paper into moon rocks and scatter them.
  - Run astronaut training with ten jumps and a slow-motion walk. Take a break, then count down to launch.
  - Radio in troubles, like a comet ahead or an alien on the windshield. They pick a control and report what happens.
  - Land on a planet that they name. Send them out in slow motion to bring back all the paper moon rocks.
  - Fly home and ask them to draw what lives there for the mission report.
say:
  - Mission Control here. What can you see?
  - Not that switch! That one makes pancakes!
easier: Draw three big controls, for go, stop and wobble.
harder: Have them label the panel and keep a written log of two planets.
olderChild: null
keywords: [space, astronaut, spaceship, cardboard box, moon, rainy day]
