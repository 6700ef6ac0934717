id: copy-my-beat
title: Copy My Beat
emoji: 👏
summary: Tap a short rhythm and hear it come straight back.
description: Food names make rhythms easy to catch. Soup is one pat and macaroni is four quick ones. Once the words drop away, your child can hear your whole order in the beat.
ageMin: 3
ageMax: 7
durationMin: 5
setupMin: 0
difficulty: medium
setting: either
playersMin: 2
playersMax: 6
mess: low
adult: joins
moments: [waiting, lying-down]
skills: [Rhythm and dance, Memory]
benefits:
  - Echoing long and short taps builds a store of rhythms.
  - Holding a beat in mind until their turn works the memory.
supplies: []
hazards: []
safetyNote: Pat your own legs, so nothing on a table gets knocked over.
steps:
  - Say "soup, soup" and pat your leg once for each word. Wait for your child to echo it.
  - Try "piz-za, piz-za, soup," with a pat for every syllable. Then try "mac-a-ro-ni, soup."
  - Pat one of those orders with no words. Have them copy it and guess what you asked for.
  - Swap so that they lead. End by patting the favorite order together, softer and softer.
say:
  - My turn first, then yours.
  - What did I just order?
easier: Keep saying the words, and use no more than three pats.
harder: Join four foods in a row, and move between legs, chest and cheeks.
olderChild: null
keywords: [echo clapping, rhythm game, body percussion, syllables]
exceptions:
  - word: macaroni
    reason: It is only a word to tap out. No food is used.
