id: round-and-round-the-garden
title: Round and Round the Garden
emoji: 🌀
summary: Trace a circle on a small palm, then take two steps to a tickle.
description: This English tickling rhyme lets your child feel a circle before they can name one. After a few turns, the garden grows corners and becomes a square.
ageMin: 1
ageMax: 3
durationMin: 5
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 3
mess: low
adult: leads
moments: [waiting]
skills: [Shapes and measuring, Counting, Using the senses]
benefits:
  - Feeling curves and corners on the skin shows how shapes differ.
  - Two slow finger steps put counting to use.
supplies: []
hazards: []
safetyNote: Keep tickles light and brief, and stop if your child turns away or stiffens.
steps:
  - Trace circles on your child's open palm. Chant, "Round and round the garden, like a teddy bear."
  - Walk two fingers toward their shoulder. Say, "One step, two step, tickle you under there," and tickle their chin.
  - Trace a square garden next, saying "bump" at all four corners. Take the same two steps to the tickle.
  - Offer your own palm for the last turn, and giggle at any poke.
say:
  - Round and round.
  - Bump! A corner!
  - One... two...
easier: Draw one big, slow circle on their tummy.
harder: Have them shut their eyes and tell you if the garden is round or has corners.
olderChild: Hold out your palm too, close your eyes and name each garden, from triangle to star.
keywords: [nursery rhyme, tickle game, circles, lap games, finger play]
