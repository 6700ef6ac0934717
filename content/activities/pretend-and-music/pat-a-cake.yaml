id: pat-a-cake
title: Pat-a-Cake
emoji: 🎂
summary: Clap a pretend cake into shape and mark it with your child's letter.
description: This first clapping rhyme has a starring role for your child's name. They can clap, pat your hands or just watch. The cake always gets gobbled at the end.
ageMin: 1
ageMax: 3
durationMin: 5
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 3
mess: low
adult: leads
moments: [waiting]
skills: [Rhythm and dance, Singing]
benefits:
  - Clapping with you helps small hands find the beat.
  - Listening for their own name draws a child into the song.
supplies: []
hazards: []
safetyNote: Both your hands will be busy, so seat your child where they cannot topple off.
steps:
  - Face your child and clap slowly. Chant, "Pat-a-cake, pat-a-cake, baker's man, bake me a cake as fast as you can."
  - Offer your palms for "Pat it and roll it." Trace their initial on their tummy for "and mark it with B," using their letter.
  - Slide the cake away with "Put it in the oven for baby and me." Sing their name in place of "baby."
  - Sniff, say "ding" and share the cake with noisy munches.
say:
  - Clap, clap!
  - Your cake!
  - Another one?
easier: Let your child's hands ride on yours while you clap.
harder: Bake a tiny cake with fingertip claps, then a huge, slow one.
olderChild: Choose each cake's flavor, and switch between clapping your own hands and the grown-up's.
keywords: [patty cake, nursery rhyme, clapping game, action song, baby games]
exceptions:
  - word: oven
    reason: The oven is a word in the rhyme.
