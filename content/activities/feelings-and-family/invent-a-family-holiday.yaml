id: invent-a-family-holiday
title: Invent a Family Holiday
emoji: 🎉
summary: Dream up a holiday that only your family has, and celebrate it today.
description: Every tradition was made up by somebody. Your child founds Backward Day or the Festival of the Cat, with its own flag, outfit and ceremony. Be warned that they will remember it next year.
ageMin: 4
ageMax: 7
durationMin: 50
setupMin: 3
long: project
difficulty: medium
setting: indoor
playersMin: 2
playersMax: 8
mess: medium
adult: joins
moments: []
skills: [Playing together, Imagination]
benefits:
  - A custom of your own gives the family something to belong to.
  - One small idea grows into costumes, greetings and a legend.
supplies:
  - materialId: paper
    label: About 8 sheets of paper
  - materialId: crayons
    label: Crayons or markers
    alternatives: [markers]
  - materialId: tape
    label: Tape, for the decorations
  - materialId: clothes
    label: Hats and odd clothes to dress up in
hazards: []
steps:
  - Tell your child about a holiday you loved when you were small. Ask what else deserves its own day, and name it.
  - Spend twenty minutes drawing a flag and decorations. Tape them up at your child's height.
  - Decide on the official outfit, a greeting and one rule, such as "everyone walks sideways." Go get dressed.
  - Step out of the room, then knock and arrive as the guests. Parade the flag through your home.
  - Gather for the ceremony. The founder tells how the holiday began, then each person picks a short game for everyone.
  - Close by saying one thing you love about this family. Write the date on the flag and keep it.
say:
  - Happy Penguin Day to you and yours!
  - What do we always do on this day?
easier: Hold a birthday for something in your home, like the sofa.
harder: Have them make a program of events and teach the customs to a relative.
olderChild: null
keywords: [family tradition, celebration, party, festival, rainy day, weekend]
