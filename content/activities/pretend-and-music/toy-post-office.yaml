id: toy-post-office
title: Toy Post Office
emoji: 📮
summary: Deliver mail by matching the mark on each letter to the right toy's door.
description: Every toy has an address, such as a circle or a zigzag. Your child makes the rounds with the mail. Each toy wants to send a reply, so the work is never done.
ageMin: 3
ageMax: 6
durationMin: 15
setupMin: 4
difficulty: easy
setting: indoor
playersMin: 1
playersMax: 3
mess: low
adult: nearby
moments: [cooking]
skills: [Imagination, Sorting and patterns, Drawing and creating]
benefits:
  - Deciding what a toy would write means imagining someone else's news.
  - Matching marks shows that a symbol can stand for a place.
supplies:
  - materialId: stuffed-animals
    label: 4 stuffed animals
    alternatives: [toys]
  - materialId: paper
    label: 4 sheets of paper, torn into quarters
  - materialId: crayons
    label: A few crayons
  - materialId: paper-bag
    label: A paper bag for the mail
    optional: true
hazards: [W-kitchen]
steps:
  - Seat the toys well away from your cooking, each by a slip with a simple mark. Fold four letters with the same marks.
  - Send your child to knock at each home and deliver the letter that matches.
  - Call out what one says, such as "Rabbit, come to my party! Love, Bear."
  - Let them scribble each toy's reply, mark who it is for and deliver that too.
  - Ask for the last letter of the day to be left at your place at the table.
say:
  - Is there anything for Bear today?
  - I think Rabbit will want to write back.
easier: Mark a stack of letters in advance so they only need delivering.
harder: Use house numbers or names, and sort the mail into route order first.
olderChild: Run the sorting desk, where you design stamps and write surprising letters for the little one to deliver.
keywords: [mail carrier, postman, letters, delivery, independent play]
