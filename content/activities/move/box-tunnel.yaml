id: box-tunnel
title: Box Tunnel
emoji: 📦
summary: Open both ends of a big box and meet your child on the far side.
description: A cardboard box on its side is dim, echoey and just a little daring. Your face at the far end is the reason to crawl through.
ageMin: 1
ageMax: 3
durationMin: 10
setupMin: 2
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 4
mess: low
adult: joins
moments: [energy]
skills: [Balance, Problem solving]
benefits:
  - Crawling builds the shoulder and tummy strength behind good balance.
  - Ducking to fit shows your child how much room their body needs.
supplies:
  - materialId: large-box
    label: A box wide enough to crawl through
hazards: [W-space]
safetyNote: Strip off staples, labels and packing first, and stop any chewing on the edges.
steps:
  - Open both ends of the box and fold the flaps back. Hold it against a wall with one hand, so it keeps its shape.
  - Set your child at one opening. Lean down to the other and call their name.
  - Greet them with a cheer as they come out, then switch ends for the trip back.
  - Patter your fingers on the roof like rain for a few trips. Catch them in a hug on the last one.
say:
  - In you go!
  - Crawl, crawl, crawl.
  - Out!
easier: Reach a hand deep inside and wiggle it, so they only need to come a short way.
harder: Ask for a trip in reverse, feet first.
olderChild: Go through first like a train, tooting for the little one to follow.
keywords: [cardboard boxes, crawling, rainy day, play tunnel, obstacle course]
