id: storybook-picture-hunt
title: Storybook Picture Hunt
emoji: 🔎
summary: Call out things for your child to track down in a pile of books.
description: Somewhere in those pages is someone asleep, and someone up to no good. The search often ends with your child lost in an old favorite.
ageMin: 3
ageMax: 6
durationMin: 15
setupMin: 1
difficulty: easy
setting: indoor
playersMin: 1
playersMax: 3
mess: low
adult: nearby
moments: [cooking, lying-down]
skills: [Stories, Memory]
benefits:
  - Explaining a find gets your child retelling that bit of the book.
  - They think back through stories they know to decide where to look.
supplies:
  - materialId: picture-books
    label: 5 or 6 picture books
hazards: [W-kitchen]
steps:
  - Have your child spread the books on the floor within your view.
  - Ask for a picture of someone wearing a hat. They hold up the page when they have it.
  - Ask what is going on there, and let them keep that book open as a trophy.
  - Send them after more. Try something to eat, someone asleep, a big mess and someone in trouble.
  - Stop when every book lies open. Your child picks one to hear when you are free.
say:
  - Which book might have a moon in it?
  - I never noticed that before.
easier: Use three books, and ask for things you know are on many pages.
harder: Ask for two characters from different books who would be friends, and why.
olderChild: Peek in a book, describe one tiny detail, then shut it for the little one to search.
keywords:
  [
    book scavenger hunt,
    look and find,
    picture books,
    quiet time,
    independent play,
  ]
