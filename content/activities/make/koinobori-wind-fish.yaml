id: koinobori-wind-fish
title: Koinobori Wind Fish
emoji: 🎏
summary: Make a paper carp, then run to set its tail fluttering.
description: Carp streamers fly over Japan each May, as a wish that children grow up strong. Yours swims through the air like a little kite, with no wind needed.
ageMin: 4
ageMax: 7
durationMin: 30
setupMin: 2
difficulty: medium
setting: outdoor
playersMin: 2
playersMax: 4
mess: low
adult: joins
moments: []
skills: [Building, Drawing and creating, Running and jumping]
benefits:
  - Rolling a flat page into a tube shows how shape adds strength.
  - Rows of scales are good practice for drawing curves.
  - The fish only swims when your child gets moving.
supplies:
  - materialId: paper
    label: 2 sheets of paper each
  - materialId: crayons
    label: A few bright crayons
    alternatives: [markers]
  - materialId: tape
    label: Masking tape
  - materialId: string
    label: 2 pieces of string each, about 30 cm (12 inches) long
hazards: [W-sun]
safetyNote: Run on open grass far from traffic, with the strings held in the hand and never wrapped around it.
steps:
  - Sit somewhere flat outside. Have your child draw two big eyes near one short edge, then cover the page in U-shaped scales.
  - Curl the two long edges together, picture outside, and tape them into a tube. The end with the eyes is the mouth.
  - Tear the second sheet into long, thin strips. Let your child tape five inside the tail end.
  - Tape one string firmly to each side of the mouth.
  - Give your child both loose ends to hold out to one side. Off they run, and the fish lifts behind them.
  - Swim it up a pretend waterfall and around a tree, then slow down and bring it home.
say:
  - It's gulping the air!
  - How slowly can you go before it sinks?
easier: Do the rolling and taping while your child holds the tube.
harder: Make a smaller fish with a longer tail, and compare how they fly.
olderChild: null
keywords: [carp streamer, windsock, kite, japan, windy day, park]
