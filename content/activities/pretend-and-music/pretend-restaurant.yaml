id: pretend-restaurant
title: Pretend Restaurant
emoji: 🍽️
summary: Draw a menu, take orders and win five stars from a fussy critic.
description: The town's hardest customer has booked a table. Your child draws each dish to order, and fixes each complaint with a crayon. Every problem solved earns the restaurant a star.
ageMin: 4
ageMax: 7
durationMin: 35
setupMin: 2
difficulty: medium
setting: indoor
playersMin: 2
playersMax: 5
mess: low
adult: joins
moments: []
skills: [Imagination, Drawing and creating, Talking and listening]
benefits:
  - Switching between waiter and chef keeps two roles going at once.
  - Drawing a dish to order turns spoken words into a picture.
supplies:
  - materialId: paper
    label: 6 sheets of paper
  - materialId: crayons
    label: Crayons
    alternatives: [markers]
  - materialId: spoons
    label: A spoon for each diner
    optional: true
hazards: []
steps:
  - Help your child name the restaurant and draw a menu of six dishes. Let them set a table.
  - Sweep in as a famous critic and order an appetizer. They draw it on a fresh sheet and serve it.
  - Find something silly wrong, like soup with no hat on. The chef takes it back and draws a fix.
  - Swoon at the result and draw a star on the menu. Order a main dish and dessert the same way.
  - Give bonus stars for the service and the music, if the waiter will sing.
  - Ask for the check, gasp at it and read out your glowing review.
say:
  - What does the chef recommend?
  - Waiter, my salad is looking at me.
easier: Order one dish at a time, and only ask for more of something.
harder: Have your child write down the orders and add up prices for the check.
olderChild: null
keywords: [playing restaurant, cafe, chef, waiter, role play, menu]
