id: human-shadow-clock
title: Human Shadow Clock
emoji: 🕰️
summary: On a sunny day, trace your child's shadow and catch it sneaking out of its outline.
description: Your child stands in the very same footprints, yet their shadow has moved. Three tracings make the start of a human sundial. In between, you set traps for other shadows and see which ones escape.
ageMin: 5
ageMax: 7
durationMin: 35
setupMin: 2
difficulty: medium
setting: outdoor
weather: sunshine
playersMin: 2
playersMax: 4
mess: medium
adult: joins
moments: []
skills: [Noticing nature, Shapes and measuring]
benefits:
  - The moving outline shows the sun crossing the sky while you play.
  - Measuring each gap in fingers shows which shadow traveled farthest.
supplies:
  - materialId: chalk
    label: 2 or more colors of chalk
hazards: [W-sun]
safetyNote: Choose a patio or playground where no cars go. Have your child stand with their back to the sun.
steps:
  - Pick open, paved ground in the early morning or late afternoon, when shadows are long. Draw around your child's feet.
  - Trace their shadow while they stand tall, and write the time by its head. Each mark a guess for where the head will go.
  - Have your child trap five other shadows by chalking along their edges. Try a post, a bench and the corner of a roof.
  - Fit their feet back into the prints after fifteen minutes. Trace the head in a new color and see whose guess was closer.
  - Check all the traps. Let them measure each escape in fingers, color in the gap, and chalk the new edge.
  - Trace the head a third time at the half hour. Ask your child to stand where it will be next.
say:
  - Your feet didn't move, so what did?
  - The bench shadow got out!
easier: Trace the shadow of one tall post, play for ten minutes, and look again.
harder: Draw a whole predicted outline, with the right length as well as the right direction.
olderChild: null
keywords: [sundial, shadows, shadow tracing, telling time, science, summer]
