id: put-teddy-to-bed
title: Put Teddy to Bed
emoji: 🧸
summary: Your child tucks in a teddy who keeps popping up for one more thing.
description: For once, someone else will not go to sleep. Your child gets to be the one who pats, shushes and says good night. It is a gentle rehearsal for their own turn.
ageMin: 1
ageMax: 4
durationMin: 5
setupMin: 1
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 3
mess: low
adult: joins
moments: [bedtime, lying-down]
skills: [Helping and self-care, Feelings and calming]
benefits:
  - Going through the routine with a toy makes its order familiar.
  - Soothing teddy lets your child try out the comfort you give them.
supplies:
  - materialId: stuffed-animals
    label: A teddy or doll
  - materialId: towel
    label: A dish towel, as the cover
    alternatives: [washcloth]
hazards: []
steps:
  - Lie on the floor and make teddy yawn and flop down beside you. Start to spread the cover, and let your child help.
  - Pat teddy slowly with a long shh, and wait for them to join in. Add a tiny snore.
  - Pop teddy up, asking for one more hug. Once settled again, teddy needs a kiss, and then has cold feet.
  - Let the third tuck-in work. Lie very still together and listen to teddy snore.
say:
  - Teddy is tired.
  - Uh-oh, awake again!
  - Shh, sleeping now.
easier: Cuddle teddy between you both and sway.
harder: Have teddy feel scared of the dark, and ask your child what might help.
olderChild: Do teddy's sleepy voice, and think up new excuses for the little one to deal with.
keywords: [bedtime routine, doll play, teddy bear, tucking in, wind down]
