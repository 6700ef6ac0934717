id: library-adventure
title: Library Adventure
emoji: 📚
summary: Visit the library and let your child pick a book to bring home.
description: A library is a free, dry place where small children are welcome. Your child samples a pile of books and chooses which one comes home. The time includes getting there.
ageMin: 1
ageMax: 5
durationMin: 75
setupMin: 5
long: outing
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 5
mess: low
adult: leads
moments: []
skills: [Stories, Talking and listening]
benefits:
  - Choosing for themselves helps your child find out which books they love.
  - New pictures bring up words that never come up at home.
supplies: []
hazards: [W-road]
safetyNote: Fetch high books yourself, and keep your child in sight between the aisles.
steps:
  - Check the opening hours and set off after a nap or a meal. Bring your library card, or ID to get one.
  - Find the children's corner and get down on the floor. Let your child pull out or point to five books.
  - Try two pages of each. Any that gets a pat or an "again" goes in the yes pile, with wiggle breaks between.
  - Help your child hand over their favorite to be checked out. Read it together as soon as you get home.
say:
  - This one?
  - You chose the bear!
easier: Hold up two board books and take the one they reach for.
harder: Help your child ask a librarian for a book about something they love.
olderChild: Be the book scout. Find one that will make the little one laugh, and one for yourself.
keywords: [library trip, free outing, rainy day, story time, borrowing books]
exceptions:
  - word: book
    reason: The books are found at the library.
