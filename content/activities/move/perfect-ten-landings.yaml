id: perfect-ten-landings
title: Perfect Ten Landings
emoji: 🤸
summary: Your child leaps and lands like a gymnast while you judge from the sofa.
description: Any jump will do, but the landing has to be as still as stone. You lie back and show the scores on your fingers.
ageMin: 3
ageMax: 7
durationMin: 10
setupMin: 0
difficulty: medium
setting: indoor
playersMin: 2
playersMax: 4
mess: low
adult: leads
moments: [lying-down, energy]
skills: [Running and jumping, Balance]
benefits:
  - Landing on bent knees is the habit that makes bigger jumps possible.
  - Stopping dead after a twist sharpens balance.
supplies: []
hazards: [W-space]
safetyNote: Every jump starts and ends with feet on the floor, with no flips.
steps:
  - Lie down where you can see an open patch of floor. Introduce the gymnast in a hushed sports voice.
  - Ask for one straight jump. They land with bent knees and arms forward, then hold still while you count to three.
  - Show a score on your fingers and name one thing you loved. Quiet feet earn an extra point.
  - Call for a jumping jack, a long jump and a half turn. Allow as many tries as they want.
  - Let them link their favorites into a final routine, and award a ten.
say:
  - I didn't even hear you land.
  - The judges have never seen that move!
easier: Count any landing on two feet as perfect.
harder: Try a full turn in the air, coming down facing the judge.
olderChild: null
keywords: [gymnastics, olympics, tired parent, sick day, jumping]
