id: box-car-ride
title: Cardboard Box Car
emoji: 🚙
summary: Turn a box into a car that goes, breaks down and needs its driver.
description: Boxes make fine cars, with your child at the wheel and you as the engine. The trouble is that this old car keeps sputtering to a stop. Only a pat from the driver can fix it.
ageMin: 1
ageMax: 3
durationMin: 10
setupMin: 2
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 3
mess: low
adult: leads
moments: []
skills: [Imagination, Balance]
benefits:
  - Treating a bowl as a steering wheel lets one thing stand for another.
  - Staying upright through gentle turns works the tummy muscles.
supplies:
  - materialId: large-box
    label: A low, wide box or laundry basket to sit in, with no staples
    alternatives: [laundry-basket]
  - materialId: plastic-bowls
    label: A plastic bowl for the steering wheel
hazards: [W-space]
safetyNote: Push slowly from low down, and stop if your child starts to stand.
steps:
  - Seat your child in the box with the wheel. Click a pretend seat belt and rumble your engine.
  - Slide the car across the floor, turning whichever way they lean or look.
  - Cough and sputter to a halt. Pat the side to show the repair, then roar to life when they pat or shout.
  - Drive on to visit the store and the farm, breaking down in between. Beep as you back into the garage.
say:
  - Brrm, brrm!
  - Uh-oh. Stuck!
  - You fixed it!
easier: Keep the car still and just make the noises together.
harder: Have the driver get out to find the trouble, such as a flat tire to pump up.
olderChild: Run the repair shop, where you fill the tank, check the wheels and charge a ridiculous price.
keywords: [box car, driving, vehicles, mechanic, bus]
