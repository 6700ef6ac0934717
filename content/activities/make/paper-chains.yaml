id: paper-chains
title: Paper Chains
emoji: 🔗
summary: Link paper loops until the chain is longer than your child.
description: Once the second loop goes through the first, it is hard to stop. The pile grows quickly into a garland for a party or an ordinary Tuesday.
ageMin: 4
ageMax: 7
durationMin: 25
setupMin: 3
difficulty: easy
setting: indoor
playersMin: 1
playersMax: 6
mess: medium
adult: nearby
moments: []
skills: [Building, Hand control, Shapes and measuring]
benefits:
  - Linking shows how many weak strips make one long, bendy thing.
  - Curling a strip and pinching it shut takes both hands at once.
  - Lying beside the chain is a first way to measure.
supplies:
  - materialId: paper
    label: 4 sheets of paper or magazine pages, any colors
    alternatives: [newspaper]
  - materialId: scissors
    label: Scissors, for you only
    adultOnly: true
  - materialId: glue
    label: Children's glue
    alternatives: [tape]
hazards: []
safetyNote: Hang the chain yourself, flat against a wall and away from lamps. It is not for wearing.
steps:
  - Stack the sheets and cut them across yourself, into strips two fingers wide. Put the scissors away.
  - Have your child curl one into a ring and fasten the ends. They pinch them together for a slow count of five.
  - Tell them to feed the next strip through that ring before closing it.
  - Let them keep going, in any colors they like. Several makers can join their chains with one special link.
  - Let your child lie beside it to see who is longer. Choose a place to show it off.
say:
  - Through first, then close it up.
  - How many more to reach your toes?
easier: Make the strips wider, and close each ring after your child threads it.
harder: Have your child tear thin strips and get the longest chain they can from one sheet.
olderChild: null
keywords: [garland, party decorations, christmas, birthday, paper craft]
