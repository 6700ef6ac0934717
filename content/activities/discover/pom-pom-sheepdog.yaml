id: pom-pom-sheepdog
title: Pom-Pom Sheepdog
emoji: 🐑
summary: Herd a flock of pom-poms into their pen, using only the wind you make.
description: Nobody may touch these sheep. One big flap scatters them all over the room, while small ones nudge them along. Your child finds out how to steer with air.
ageMin: 4
ageMax: 7
durationMin: 10
setupMin: 2
difficulty: medium
setting: indoor
playersMin: 2
playersMax: 4
mess: low
adult: joins
moments: []
skills: [Experimenting, Hand control, Playing together]
benefits:
  - Trying big and small flaps shows that moving air can push.
  - The last stretch takes a very light wrist.
  - Two herders have to agree on who goes where.
supplies:
  - materialId: pom-poms
    label: 8 pom-poms
  - materialId: paper-plates
    label: A paper plate or thin book each, as a fan
    alternatives: [picture-books]
  - materialId: small-boxes
    label: An open shoebox for the pen
hazards: []
safetyNote: Pom-poms roll far, so save this for a time when no child under 3 is in the room.
steps:
  - Lay the box on its side against a wall, on a smooth floor. Count the sheep onto a spot three steps away.
  - Kneel behind them with your child, and let them try one mighty flap of the fan.
  - Ask how to move just one sheep. Test flapping high and low, near and far.
  - Crawl along together, fanning the flock toward the pen. One of you drives while the other turns back the strays.
  - Go gently at the gate, or the sheep inside will blow out again. Count all eight home before you put them away.
say:
  - There's a runaway behind you!
  - That tiny flap was just enough.
easier: Herd three sheep into a corner of the room.
harder: Take the whole flock around a table leg on the way home.
olderChild: null
keywords: [pompoms, sheep, farm animals, wind, science, rainy day]
