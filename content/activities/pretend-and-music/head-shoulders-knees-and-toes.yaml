id: head-shoulders-knees-and-toes
title: Head, Shoulders, Knees and Toes
emoji: 🙆
summary: Pat your way from top to bottom, and try to keep up as the song gets faster.
description: The first verse is slow enough for anyone. By the third, your hands are two words behind and your child is delighted. The action song works just as well as a chant.
ageMin: 2
ageMax: 5
durationMin: 5
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 6
mess: low
adult: leads
moments: [energy]
skills: [Rhythm and dance, Singing, Balance]
benefits:
  - Landing each pat on its word fits movement to a beat.
  - A line that comes around three times is easy to join.
  - Bending to the toes and rising again takes steady legs.
supplies: []
hazards: [W-space]
safetyNote: Stand two big steps apart, so heads cannot meet as you bend.
steps:
  - Face your child and slowly sing, "Head, shoulders, knees and toes, knees and toes." Pat each part with both hands, then repeat the line.
  - Point without touching for "And eyes and ears and mouth and nose." Close with the first line again.
  - Sing it all a bit faster, then faster still. Get muddled and pat your tummy, so they can put you right.
  - Wind down with a sloth's verse, so slow that you doze off on the way to your toes.
say:
  - Way down to our toes!
  - Oops, those aren't my knees.
easier: Sit with your legs out in front, and sing only the first line.
harder: Sing it upside down, from toes to knees to shoulders to head.
olderChild: Choose four new parts, such as elbows, tummy, heels and chin, and teach everyone your verse.
keywords: [action song, nursery rhyme, body parts, heads and shoulders]
