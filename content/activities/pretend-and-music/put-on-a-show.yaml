id: put-on-a-show
title: Put On a Show
emoji: 🎭
summary: Plan three acts, make tickets, rehearse and open the doors.
description: A real show has a poster, costumes and a hush before it starts. Getting ready is most of the fun. The toys take the front row, and you get the best seat.
ageMin: 4
ageMax: 7
durationMin: 70
setupMin: 5
long: project
difficulty: medium
setting: indoor
playersMin: 2
playersMax: 6
mess: medium
adult: joins
moments: []
skills: [Imagination, Singing, Rhythm and dance]
benefits:
  - Taking an idea from plan to stage shows a child what they can create.
  - Singing for a friendly crowd builds a confident voice.
supplies:
  - materialId: clothes
    label: An armful of hats and shirts for costumes
  - materialId: paper
    label: 4 sheets of paper
  - materialId: crayons
    label: Crayons
    alternatives: [markers]
  - materialId: stuffed-animals
    label: 5 stuffed animals for the crowd
    optional: true
hazards: [W-space]
safetyNote: Keep the stage at floor level, and costumes short enough not to trip on.
steps:
  - Choose three short acts with your child, such as a song, a dance and taming a toy lion. Draw them in order.
  - Spend 15 minutes on a poster and tickets, then pick a costume for each act.
  - Rehearse each one in front of an open doorway, which leads backstage. Agree on how it starts and how it ends.
  - Take a break. Then let your child seat the crowd and collect the tickets.
  - Announce each act with a drumroll on your knees. Hum to the crowd during costume changes.
  - Stand and cheer for the final bow, and line up for an autograph.
say:
  - Please welcome the one and only!
  - How will we know when to clap?
easier: Perform alongside your child, with the toys as the whole audience.
harder: Make it a play with a hero, a problem and a surprise ending.
olderChild: null
keywords: [talent show, theater, circus, performance, dressing up, rainy day]
