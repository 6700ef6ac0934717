id: high-five-low-five
title: High Five, Low Five
emoji: ✋
summary: With feet planted, your child stretches and twists to reach your moving palm.
description: Your hand pops up high, low and almost out of reach. It uses up wiggles in a line or waiting room without anyone taking a step.
ageMin: 2
ageMax: 5
durationMin: 5
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 3
mess: low
adult: leads
moments: [waiting]
skills: [Balance, Focus and self-control]
benefits:
  - Reaching far with still feet finds the edge of their balance.
  - Staying on one spot while excited takes real self-control.
supplies: []
hazards: []
safetyNote: Stand clear of doors, carts and anyone carrying a hot drink.
steps:
  - Press gently on your child's toes and tell them their feet are now stuck to the floor.
  - Offer a palm at their chest height for a soft high five.
  - Move it up until they need tiptoes, then down by their ankles. Try far out to each side.
  - Keep it popping up in new places, a little quicker. Flap your fingers as if each tap were mighty.
  - Finish with a double high five, which sets their feet free.
say:
  - Up high! Down low!
  - You stretched so far without a step.
easier: Keep your palm close and still until they have tapped it.
harder: Unstick one foot, and ask for a knee five and a toe five.
olderChild: Take every other five while standing on one leg.
keywords: [queue, waiting in line, stretching, hand games]
