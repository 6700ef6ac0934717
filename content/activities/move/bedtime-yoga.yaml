id: bedtime-yoga
title: Bedtime Yoga
emoji: 🧘
summary: Five slow poses that start up in the stars and end curled on the floor.
description: Each pose is lower and quieter than the one before. You wobble along with your child, and nobody needs to know any yoga.
ageMin: 3
ageMax: 7
durationMin: 10
setupMin: 0
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 5
mess: low
adult: leads
moments: [bedtime]
skills: [Balance, Feelings and calming]
benefits:
  - Holding a shape without moving builds quiet, steady strength.
  - Long breaths in each pose tell the body that the day is over.
supplies: []
hazards: [W-space]
steps:
  - Dim the lights and stand as stars, with arms and legs wide. Twinkle your fingers for three slow breaths.
  - Become trees, resting one heel on the other ankle with your branches up. Sway a little, then change legs.
  - Sink to hands and knees as cats. Round your backs high and let them dip, three times.
  - Sit as moths, with the soles of your feet together. Flutter your knees until the wings grow still.
  - Kneel and fold forward as mice, foreheads on the floor. Stay for five breaths, then creep off to be tucked in.
say:
  - Trees wobble. That's just the wind.
  - I can see your back rise and fall.
easier: Let the tree keep both feet down and one hand on a wall.
harder: Raise the tree's foot to the calf, and try three breaths with closed eyes.
olderChild: null
keywords: [kids yoga, stretching, wind down, calm, mindfulness]
