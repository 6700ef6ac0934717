id: cuckoo-echo-song
title: Cuckoo Echo Song
emoji: 🐦
summary: Call like a bird on two notes and wait for your chick to sing back.
description: You are a bird looking for your chick, and only a song will find it. Any peep counts as an answer. Soon your two voices are swooping up and down together.
ageMin: 1
ageMax: 3
durationMin: 5
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 4
mess: low
adult: leads
moments: [car, cooking, lying-down]
skills: [Singing, Talking and listening]
benefits:
  - Sliding between high and low helps a child find their singing voice.
  - Leaving a gap for an answer teaches taking turns with sound.
supplies: []
hazards: [W-car, W-kitchen]
steps:
  - Settle your child in view, buckled in a high chair if you are cooking. Sing "cuck-oo," high and then low, and wait five seconds.
  - Greet any sound from your child with a happy trill and sing "There you are!"
  - Take your chick flying. Slide an "ooo" up as high as you can, then swoop down with "wheee."
  - Fly a few more loops, waiting for an echo after each. Land in the nest with one tiny "cuckoo."
say:
  - Cuck-oo!
  - I hear you!
  - Up we fly.
easier: Keep to the first call, and treat a smile as an answer.
harder: Sing three notes in a new order each time for your child to echo.
olderChild: Be a rare bird with a fancy call, and see whether the grown-up can sing it back exactly.
keywords: [call and response, high and low, birds, voice play]
