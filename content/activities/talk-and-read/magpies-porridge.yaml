id: magpies-porridge
title: Magpie's Porridge
emoji: 🐦
summary: Tell a tiny tale on your child's hand, one finger at a time.
description: Families in Ukraine, Poland and Russia tell of a magpie who cooks in a child's palm. In this gentle version, even the last chick gets fed.
ageMin: 1
ageMax: 3
durationMin: 5
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 2
mess: low
adult: leads
moments: [waiting, bedtime]
skills: [Stories, Memory]
benefits:
  - Your child feels a whole plot, with a problem and a happy ending.
  - After a few tellings, they remember which finger comes next.
supplies: []
hazards: []
safetyNote: Hold the hand loosely, and curl fingers only as far as they go by themselves.
steps:
  - Stir a slow circle on your child's palm. Say, "Magpie stirred the porridge, round and round."
  - Curl in each of the four fingers, starting with the smallest. Tell each chick, "Some for you."
  - Wiggle the thumb and gasp, "None left for you!" Flutter your hand up to their hair to look for more.
  - Fly back and feed the thumb. Wrap your hand around theirs, and whisper that all the chicks are asleep.
say:
  - Stir, stir, stir.
  - Some for you.
  - All asleep.
easier: Just tap each fingertip if your child would rather keep their hand free.
harder: Offer your own palm and let your child tell the tale.
olderChild: Cup your hands as the spare porridge pot, and cheep for each chick that gets fed.
keywords: [soroka, finger story, finger play, lap game, folk tale, birds]
