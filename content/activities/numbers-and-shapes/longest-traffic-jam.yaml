id: longest-traffic-jam
title: The Longest Traffic Jam
emoji: 🚚
summary: Line up toys nose to tail, then creep the whole jam along to its goal.
description: Many toddlers love putting things in a row, and this row is going somewhere. The toy at the back keeps getting a turn at the front. Bit by bit, the whole line crosses the floor.
ageMin: 2
ageMax: 4
durationMin: 5
setupMin: 2
difficulty: easy
setting: indoor
playersMin: 1
playersMax: 3
mess: low
adult: nearby
moments: [cooking]
skills: [Shapes and measuring, Focus and self-control]
benefits:
  - A growing line gives meaning to long, longer, front and back.
  - Parking each toy without bumping the next takes care.
supplies:
  - materialId: toys
    label: About 8 big toddler toys with no batteries, such as trucks and animals
  - materialId: cushions
    label: A cushion, as home
hazards: [W-kitchen]
steps:
  - Park three toys nose to tail along a wall, heading away from where you cook. Lay the cushion two big steps ahead, in your view.
  - Give your child the other toys to add to the line. Beep from the kitchen as each one joins.
  - Call out in the voice of the last toy, who wants to be first. They crawl it up to the front.
  - Let them keep bringing toys forward until the line touches the cushion. Then all the toys pile on, home at last.
say:
  - What a long, long line!
  - Beep, beep. My turn in front!
easier: Put the cushion so close that one line of toys will reach it.
harder: Have them arrange the jam from the biggest toy to the smallest.
olderChild: Be the traffic reporter, and tell everyone what is causing the holdup and how far there is to go.
keywords: [lining up toys, cars, trucks, parade, independent play]
