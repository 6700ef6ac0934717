id: crick-crack
title: Crick? Crack!
emoji: 🕷️
summary: Tell a trickster tale that only goes on when listeners shout back.
description: Caribbean storytellers call "Crick?" and the crowd answers "Crack!" to show they are listening. Try it with this short tale of Anansi, the greedy spider.
ageMin: 3
ageMax: 7
durationMin: 5
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 8
mess: low
adult: leads
moments: [car, lying-down]
skills: [Stories, Focus and self-control]
benefits:
  - Your child helps tell a folk tale and can see the ending coming.
  - The call can come at any time, so ears stay switched on.
supplies: []
hazards: [W-car]
steps:
  - Call "Crick?" and teach your child to answer "Crack!" Spring it on them all through the story, especially before the good parts.
  - Tell how Anansi's eight friends were all cooking dinner. Ask your child who they were and what smelled so good.
  - Explain that he wanted every meal. He spun a web from each leg to a different pot and said, "Tug when it's ready."
  - Have one friend tug, then two, then all eight at once! Groan as his legs stretch longer and longer.
  - Snap the webs, and say that spiders have had thin legs ever since. Trade one last, loudest call.
say:
  - Crick?
  - I can't go on until I hear it!
easier: Visit just three friends, and name them yourself.
harder: Have your child tell Anansi's next trick and try to catch you not listening.
olderChild: null
keywords: [anansi, krik krak, folk tale, caribbean, call and response, spiders]
exceptions:
  - word: pot
    reason: The cooking pots are only in the story.
