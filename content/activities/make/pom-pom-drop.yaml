id: pom-pom-drop
title: Pom-Pom Drop
emoji: 🔴
summary: Tape tubes to a door and send pom-poms tumbling through.
description: A pom-pom vanishes at the top and pops out at the bottom. Your child moves the tubes around until the whole run lands it in the bowl.
ageMin: 3
ageMax: 6
durationMin: 20
setupMin: 3
difficulty: medium
setting: indoor
playersMin: 2
playersMax: 3
mess: low
adult: joins
moments: []
skills: [Building, Hand control, Experimenting]
benefits:
  - Lining one tube up with the next is simple engineering.
  - Picking up each pom-pom works the finger and thumb.
  - Test drops show how a steeper slope changes the ride.
supplies:
  - materialId: cardboard-tubes
    label: 3 or 4 cardboard tubes
  - materialId: tape
    label: Masking tape
  - materialId: pom-poms
    label: 10 pom-poms, or small rolled balls of foil or paper
    alternatives: [foil, paper]
  - materialId: plastic-bowls
    label: A plastic bowl
hazards: []
steps:
  - Tape one tube, steeply tilted, to a wall or closet door at your child's chest height.
  - Let your child drop a pom-pom through and put the bowl where it lands.
  - Have them hold a second tube just under the first one's lower end while you tape it.
  - Test after every new tube. If a pom-pom stalls or jumps out, tilt or shift that part.
  - Send all ten down in a rush, and count them in the bowl to check none got away.
say:
  - It went in. Where will it come out?
  - That tube needs a little nudge.
easier: Keep each tube separate and pointing straight down.
harder: Build a zigzag run with a small gap to leap.
olderChild: Build a rival run beside the first, and drop at the same moment as the little one.
keywords: [pom-poms, pompom run, tube run, toilet rolls, chute, fine motor]
