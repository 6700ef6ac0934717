id: finish-the-line
title: Finish the Line
emoji: 📗
summary: Stop just before the best word in a favorite book.
description: That book you have read a hundred times is stored in your child's head. When you go quiet, they get the pleasure of rescuing you.
ageMin: 2
ageMax: 5
durationMin: 10
setupMin: 0
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 4
mess: low
adult: leads
moments: [bedtime, lying-down]
skills: [Stories, Memory, Sounds and letters]
benefits:
  - Supplying words lets your child share the reader's job.
  - They pull each missing piece from memory.
  - In a rhyming book, the sound hints at what fits.
supplies:
  - materialId: picture-books
    label: A well-loved book that rhymes or repeats
hazards: []
safetyNote: If you read lying down, don't hold the book above your child's face, in case it slips.
steps:
  - Cuddle up and read the first two pages as usual.
  - Slow down on a familiar line and stop before its last word. Raise your eyebrows and wait five seconds.
  - Repeat whatever your child offers with delight. If nothing comes, say the word yourself and read on.
  - Drop one word from each page, choosing names, noises or the part that repeats.
  - Close the cover slowly, saying "The..." and let them end it.
say:
  - Oh dear, what comes next?
  - You knew it! Thank you.
easier: Pause at the same word every time, and point to its picture.
harder: Read only the start of each page and let your child say the rest.
olderChild: Act out each missing word without a sound, as a clue for the little one.
keywords:
  [
    bedtime story,
    reading together,
    fill in the blank,
    rhyming books,
    story time,
  ]
