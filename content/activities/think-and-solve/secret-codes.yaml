id: secret-codes
title: Secret Codes
emoji: 🔐
summary: Invent a symbol for each letter and swap words that nobody else can read.
description: A row of stars and squiggles slowly turns into a real word. Each one is an order to act out, so you both know at once when the code is cracked.
ageMin: 6
ageMax: 7
durationMin: 25
setupMin: 2
difficulty: hard
setting: either
playersMin: 2
playersMax: 4
mess: low
adult: joins
moments: []
skills: [Problem solving, Sounds and letters]
benefits:
  - Using a key, and guessing from part of a word, is careful detective work.
  - Letters that arrive one at a time invite sounding out.
supplies:
  - materialId: paper
    label: 3 sheets of paper
  - materialId: pencil
    label: A pencil each
    alternatives: [markers]
hazards: []
safetyNote: Pencils stay on the table while orders are acted out.
steps:
  - Write A, C, D, G, H, I, N, O, P, T and U down one sheet.
  - Have your child draw a different simple symbol beside each, such as a star, a moon or a zigzag. This is the key.
  - Write CAT in symbols, with a blank under each one. Slide it over like a spy.
  - Let them look up the letters, fill the blanks and act out the word. Send PIG, DOG, HOP and NAP the same way.
  - Ask for a coded word in return, and accept any spelling.
  - Make HUG the last message, then put the key somewhere secret.
say:
  - Top secret, for your eyes only.
  - You guessed it from two letters!
easier: Fill in the first letter of each word for them.
harder: Number the whole alphabet from 1 to 26 and send a short sentence in numbers.
olderChild: null
keywords: [spies, cipher, code breaking, secret message, phonics]
