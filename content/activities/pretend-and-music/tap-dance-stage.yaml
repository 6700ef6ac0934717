id: tap-dance-stage
title: Tap Dance Stage
emoji: 👢
summary: Stomp on a noisy stage, then tiptoe on a silent one.
description: Shoes on flat cardboard make a wonderful racket. One step off onto the carpet, and the sound vanishes. Your child dances between the two and makes the music with their feet.
ageMin: 2
ageMax: 5
durationMin: 10
setupMin: 2
difficulty: easy
setting: either
playersMin: 1
playersMax: 3
mess: low
adult: nearby
moments: [energy]
skills: [Rhythm and dance, Balance]
benefits:
  - Hearing every step helps a child make rhythms on purpose.
  - Tapping one foot means balancing on the other.
supplies:
  - materialId: large-box
    label: A large box, flattened, with no staples
  - materialId: shoes
    label: Your child's noisiest shoes
hazards: [W-space]
safetyNote: Test the cardboard with your own foot first. If it slides, move it or kneel on one edge.
steps:
  - Lay the cardboard on carpet or grass and help your child into their shoes.
  - Announce the dancer and let them stomp. Show a toe tap, a heel knock and a scrape.
  - Cup your ear whenever they step off, and wonder where the music went. Cheer when it comes back.
  - Ask for raindrop feet, then thunder feet, then a dance of their own.
  - Call for the fastest feet of all and a big "ta-da."
say:
  - Tippy, tippy, stomp!
  - Your feet are playing the drums.
easier: Let them sit at the edge of the stage and drum their heels.
harder: Try heel, toe, stomp on one foot and then the other, without a break.
olderChild: Tap out the rhythm of a song with your feet and see if anyone can name it.
keywords: [tap dancing, stomping, cardboard box, loud and quiet]
