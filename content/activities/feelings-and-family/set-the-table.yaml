id: set-the-table
title: Set the Table
emoji: 🥄
summary: Your child lays a place for everyone, with one silly mistake for you to find.
description: This is a real job with a joke hidden in it. Your child copies one model place around the table, then makes something wrong on purpose. Dinner starts when the family spots it.
ageMin: 3
ageMax: 6
durationMin: 10
setupMin: 2
difficulty: easy
setting: indoor
playersMin: 1
playersMax: 3
mess: low
adult: nearby
moments: [cooking]
skills: [Helping and self-care, Sorting and patterns]
benefits:
  - Everyone sits down to work that your child did for them.
  - Repeating one layout at each seat is copying a pattern.
supplies:
  - materialId: plastic-bowls
    label: An unbreakable bowl or plate for each person
    alternatives: [paper-plates]
  - materialId: spoons
    label: A spoon for each person
  - materialId: plastic-cups
    label: An empty plastic cup for each person
hazards: [W-kitchen]
safetyNote: Start with a bare table, and bring the food over only when your child has finished.
steps:
  - Stack everything where your child can reach it from the floor. Lay one place as the model.
  - Tell your child who is eating, then get back to your cooking. They make a place like the model for each person.
  - Ask them to finish with one secret mistake, like an upside-down cup.
  - Inspect the table when you are free, hands behind your back. Miss the mistake twice, then be scandalized.
  - Let them fix it, announce dinner, and show each person to a seat.
say:
  - Who still needs a spoon?
  - This table is fit for a queen.
easier: Hand over one kind of thing at a time, starting with all the spoons.
harder: Take the model away and have them lay each place from memory.
olderChild: Sneak in a second, much tinier mistake, and see if the little one can find it first.
keywords:
  [laying the table, setting the table, chores, dinner time, practical life]
