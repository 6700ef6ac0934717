id: read-to-teddy
title: Read to Teddy
emoji: 🐻
summary: Your child holds story time for a row of stuffed animals.
description: Toys never mind if the words are made up or the book is upside down. You may hear your own reading voice coming back at you.
ageMin: 2
ageMax: 6
durationMin: 10
setupMin: 1
difficulty: easy
setting: indoor
playersMin: 1
playersMax: 3
mess: low
adult: nearby
moments: [cooking, bedtime, lying-down]
skills: [Stories, Imagination]
benefits:
  - Telling a book from its pictures helps your child feel like a reader.
  - Looking after an audience means imagining what the toys think.
supplies:
  - materialId: picture-books
    label: 2 or 3 familiar books
  - materialId: stuffed-animals
    label: A few stuffed animals
hazards: [W-kitchen]
steps:
  - Prop the toys in a row where you can see them. Mention that nobody has read to them all day.
  - Give your child a book to show them. Pointing, single words and invented stories all count as reading.
  - Speak up for a toy now and then, from wherever you are. "Rabbit can't see the picture!"
  - Have Teddy beg for one more, and let your child decide.
  - Ask the reader to lay each listener down for a rest.
say:
  - Teddy loves this page.
  - Rabbit wants to know, who is that?
easier: Ask your child to show Teddy just one thing, like the dog.
harder: Suggest a different voice for each character.
olderChild: Sit in the audience with a toy on your lap, and make it gasp and giggle at the good parts.
keywords:
  [story time, pretend reading, teddy bears, quiet time, independent play]
