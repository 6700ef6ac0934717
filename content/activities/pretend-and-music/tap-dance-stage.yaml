id: tap-dance-stage
title: Tap Dance Stage
emoji: 👢
summary: Put on noisy shoes and let them do the talking.
description: These shoes have a lot to say, but they only speak in taps. You ask the questions and act amazed at the answers. By the end, your child has a whole tap dance.
ageMin: 2
ageMax: 5
durationMin: 10
setupMin: 1
difficulty: easy
setting: either
playersMin: 2
playersMax: 4
mess: low
adult: joins
moments: [energy]
skills: [Rhythm and dance, Balance]
benefits:
  - Hearing every step helps a child make rhythms on purpose.
  - Tapping one foot means balancing on the other.
supplies:
  - materialId: shoes
    label: Your child's noisiest shoes that fit and grip well
hazards: [W-space]
safetyNote: Choose a dry, level spot with no loose rugs. Outside, pick one that no car can reach.
steps:
  - Help your child into their shoes. Pick a patch of hard floor or paving as the stage, and announce the star.
  - Show a toe tap, a heel knock and a flat stomp, and let them try each one.
  - Bend down and ask the shoes what they had for breakfast. Translate any taps that come back, such as "Nine pancakes? Really?"
  - Ask the shoes to whisper, to shout and to laugh. Answer each time with your own feet.
  - Call for a dance with all their sounds in it, and a big "ta-da."
say:
  - Tippy, tippy, stomp!
  - Those shoes are so chatty today.
easier: Let them sit on the floor and drum their heels.
harder: Try heel, toe, stomp on one foot and then the other, without a break.
olderChild: Tap out the rhythm of a song with your feet and see if anyone can name it.
keywords: [tap dancing, stomping, noisy feet, loud and quiet]
