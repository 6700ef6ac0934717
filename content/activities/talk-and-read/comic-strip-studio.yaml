id: comic-strip-studio
title: Comic Strip Studio
emoji: 🦸
summary: Invent a hero and tell their adventure in four panels.
description: A comic needs only a few words, and one of them can be SPLAT. That makes it a friendly way in for a child who finds writing slow.
ageMin: 6
ageMax: 7
durationMin: 35
setupMin: 1
difficulty: hard
setting: indoor
playersMin: 1
playersMax: 4
mess: low
adult: nearby
moments: [cooking]
skills: [Stories, Sounds and letters, Drawing and creating]
benefits:
  - Four panels make your child choose the moments that matter.
  - Spelling a crash or a slurp is pure sounding out.
  - Faces and speed lines carry half the story.
supplies:
  - materialId: paper
    label: 3 sheets of paper
  - materialId: pencil
    label: A pencil
    alternatives: [markers, crayons]
hazards: [W-kitchen]
steps:
  - Have your child design a hero who is quick to draw, such as Super Blob. That page is the cover.
  - Tell them to fold a new sheet in half both ways and open it into four panels.
  - Ask for an ordinary day in the first panel, and big trouble in the second.
  - Have them fill the third with the hero's best move and a giant noise word.
  - Let them show how it turns out in the fourth. For speech, write the words first and draw the bubble after.
  - Demand a sequel on the last sheet, then hear both read aloud with voices.
say:
  - How would you spell that noise?
  - I need to know what happens next!
easier: Use only pictures and noise words.
harder: End the first page on a cliffhanger, and solve it on the second.
olderChild: null
keywords:
  [
    comic book,
    cartoons,
    superheroes,
    story writing,
    speech bubbles,
    independent play,
  ]
