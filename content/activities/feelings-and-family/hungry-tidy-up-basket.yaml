id: hungry-tidy-up-basket
title: Hungry Clean-Up Basket
emoji: 😋
summary: The laundry basket is starving, and it only eats toys off the floor.
description: Every toy that goes in gets a gobble, a slurp or a polite burp. Your child keeps feeding it to hear what comes next. The tidying is over before anyone calls it a chore.
ageMin: 1
ageMax: 5
durationMin: 5
setupMin: 0
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 5
mess: low
adult: leads
moments: []
skills: [Helping and self-care, Playing together]
benefits:
  - One toy at a time makes a big mess feel possible to clear.
  - Laughing through a job shows that work goes better with company.
supplies:
  - materialId: laundry-basket
    label: A laundry basket, or a box to play the part
    alternatives: [large-box]
  - materialId: toys
    label: Whatever big toys are on the floor
hazards: []
safetyNote: Pick up any small pieces yourself before the basket wakes up.
steps:
  - Sit among the toys and tilt the basket toward your child. Make its tummy rumble, then feed it one with loud munching.
  - Pass them a toy to drop in. Crunch the hard ones, slurp the soft ones, and hiccup now and then.
  - Shuffle the basket around the room, sniffing out more. Have it beg for one last bite, then dessert.
  - Slide the full basket to its corner together, and pat it until it snores.
say:
  - So hungry!
  - Nom, nom, nom.
  - More, please!
easier: Hold the basket right under your child's hand, so letting go is all it takes.
harder: Make the basket a picky eater who wants only red things, then only things with wheels.
olderChild: Be the waiter, fetch toys from far corners, and announce each dish for the little one to serve.
keywords: [tidy up game, clean up, chores, putting toys away, monster]
