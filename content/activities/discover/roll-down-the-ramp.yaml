id: roll-down-the-ramp
title: Roll Down the Ramp
emoji: 🚙
summary: Prop up a tray and find out what zooms, what tumbles and what just sits.
description: Let go at the top of a ramp and things move all by themselves. Cars zoom, while a flat sock goes nowhere. Once your child has seen it, they can do the testing while you watch.
ageMin: 1
ageMax: 4
durationMin: 5
setupMin: 2
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 3
mess: low
adult: joins
moments: []
skills: [Experimenting, Problem solving]
benefits:
  - Sending different things down one slope is a first fair test.
  - A sock that will not budge makes your child think of a push.
supplies:
  - materialId: tray
    label: A light tray
  - materialId: cushions
    label: 2 cushions
  - materialId: toy-vehicles
    label: 2 or 3 chunky toddler cars with wheels that can't come off, or a large ball
    alternatives: [soft-ball]
  - materialId: socks
    label: An adult sock
hazards: []
safetyNote: The ramp is for toys only. Lay it flat if your child tries to stand on it.
steps:
  - Turn the tray upside down on the floor and rest one end on a cushion. Aim it at a nearby wall, so nothing rolls underfoot.
  - Sit your child beside it, within reach of both ends. Set a toy at the top, open your fingers, and watch it go.
  - Hand over everything, including the sock. Keep one hand on the ramp as they let go, grab and try again.
  - Add the second cushion for a steep grand finale, then park everything on the tray.
say:
  - Let go. Zoom!
  - Sock is stuck!
easier: Hold a toy at the top so that one pat sends it off.
harder: Hand over three more big things to test, and have them guess which ones will go.
olderChild: Make a tunnel with your legs at the bottom, and send each toy back to the little one.
keywords: [ramps, car ramp, slopes, trucks, science]
