id: ice-painting
title: Ice Painting
emoji: ❄️
summary: Freeze a block of ice ahead, then paint it and watch the colors slide.
description: A brush skates over ice, and the paint keeps moving after it stops. Press paper on top to keep the swirls. The ice needs about six hours, so start the night before.
ageMin: 2
ageMax: 5
durationMin: 20
setupMin: 360
difficulty: easy
setting: either
playersMin: 2
playersMax: 3
mess: high
adult: joins
moments: []
skills: [Drawing and creating, Using the senses]
benefits:
  - A surface that wipes clean lets your child try one idea after another.
  - Cold, smooth and slippery are all there to be felt.
supplies:
  - materialId: ice-block
    label: A block of ice, frozen ahead in a lunch box
  - materialId: tray
    label: A tray with a rim
  - materialId: paint
    label: 3 colors of non-toxic washable paint
  - materialId: paintbrush
    label: A chunky brush each
  - materialId: paper
    label: 2 sheets of paper for prints
    optional: true
hazards: []
safetyNote: Wait until the ice looks wet before anyone touches it. Remove any chips that break off.
steps:
  - Fill a plastic lunch box two fingers deep from the tap. Freeze it for six hours or overnight.
  - Turn it over on the tray and wait until the ice drops out and looks shiny. Put three blobs of paint beside it.
  - Let your child brush color all over the top and watch it creep down the sides.
  - Pat on a sheet of paper, if you have one, and peel off a swirly print. Wipe the ice clean to start again.
  - Give it one last coat, then carry the tray away and empty it.
say:
  - Your brush is skating!
  - The red is sliding over the edge.
easier: Drip the paint onto the ice yourself, ready for spreading.
harder: Try to paint three stripes and print them before they run together.
olderChild: Draw swirls through the little one's colors with the handle of your brush.
keywords: [frozen art, sensory, summer, winter, messy play, tuff tray]
