id: sing-a-round
title: Sing a Round
emoji: 🔁
summary: Start the same song at different times and try to hold your own part.
description: Two voices chase each other through Are You Sleeping, also called Frere Jacques. It is hard not to be pulled onto the other person's line. When it works, it sounds like a choir.
ageMin: 6
ageMax: 7
durationMin: 10
setupMin: 0
difficulty: hard
setting: either
playersMin: 2
playersMax: 4
mess: low
adult: joins
moments: [car, lying-down]
skills: [Singing, Focus and self-control]
benefits:
  - Hearing two lines fit together is a first go at harmony.
  - Keeping to one part while another goes by takes deep focus.
supplies: []
hazards: [W-car]
steps:
  - Sing four lines together, each one twice. They are "Are you sleeping," "Brother John," "Morning bells are ringing" and "Ding, dang, dong."
  - Chant it to a steady beat if you don't know the tune. Repeat until your child can do it alone.
  - Have them sing it while you softly repeat only the bells.
  - Let them start again, and begin from the top yourself when they reach "Brother John."
  - Go around twice. Whoever finishes first keeps ringing until the other catches up.
say:
  - Keep going, whatever I sing.
  - You pulled me onto your line!
easier: Stay with one person singing and the other ringing the bells.
harder: Have your child come in second, or write new words about your family.
olderChild: null
keywords: [frere jacques, are you sleeping, canon, harmony, nursery rhyme]
