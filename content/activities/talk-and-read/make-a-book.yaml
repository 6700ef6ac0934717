id: make-a-book
title: Make a Book
emoji: 📕
summary: Turn your child's own story into a real book with a cover.
description: Your child is the author and artist, and you take down the words. Work in two sittings with a break between, then hold the first reading.
ageMin: 4
ageMax: 7
durationMin: 70
setupMin: 2
long: project
difficulty: medium
setting: indoor
playersMin: 2
playersMax: 3
mess: medium
adult: joins
moments: []
skills: [Stories, Sounds and letters, Drawing and creating]
benefits:
  - Filling a set number of pages gives a story its shape.
  - Your child watches spoken words turn into print.
  - Each picture has to show what its page says.
supplies:
  - materialId: paper
    label: 4 sheets of paper
  - materialId: markers
    label: Washable markers
    alternatives: [crayons]
  - materialId: glue
    label: Children's glue
hazards: []
steps:
  - Fold three sheets in half like greeting cards. Ask your child who the book is about and what they want.
  - Have them draw inside each card. One shows the start, one shows what goes wrong, and one shows the fix.
  - Write their exact words under each picture, saying them as you go.
  - Stack the closed cards in order, folds on the left. Glue the back of each to the next, then take a half-hour break.
  - Fold the fourth sheet around the stack and glue it on. Let your child design the cover and add their name.
  - Introduce the author and read the book aloud. Keep it with their other favorites.
say:
  - Slow down, I want to get every word.
  - What should we call it?
easier: Make a book of favorite things, with one picture and word per page.
harder: Let your child write the sentences, spelled their own way.
olderChild: null
keywords:
  [making a book, homemade book, author, story writing, bookmaking, rainy day]
