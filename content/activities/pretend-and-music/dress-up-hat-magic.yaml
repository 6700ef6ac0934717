id: dress-up-hat-magic
title: Dress-Up Hat Magic
emoji: 🎩
summary: Let your child change who you are by changing your hat.
description: One hat makes you sing, one makes you a robot and one makes you a cat. The magic stops the instant it comes off. Your child is in control of the hats.
ageMin: 1
ageMax: 4
durationMin: 10
setupMin: 2
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 4
mess: low
adult: joins
moments: []
skills: [Imagination, Memory]
benefits:
  - Watching you change and change back shows how pretending works.
  - Reaching for a favorite hat means remembering what it does.
supplies:
  - materialId: clothes
    label: 3 hats with no ties or loose trim
  - materialId: mirror
    label: A wall mirror
    optional: true
hazards: [W-size]
steps:
  - Sit on the floor and put on the first hat. Burst into a grand "la, la, laaa."
  - Bow your head so your child can grab the hat. Stop mid-note and say hello in your own voice.
  - Beep like a robot in the second hat, and purr in the third. Wear whichever one they hand you.
  - Offer the hats to your child and greet whoever they become. End with all three on one head.
say:
  - Hat on!
  - It's me again.
  - Hello, kitty cat!
easier: Play on and off with a single hat.
harder: Have your child add a shirt or boots and invent the character that goes with them.
olderChild: Give a hat a secret new power, and act it out until someone guesses who you are.
keywords: [dressing up, costumes, fancy dress, role play]
