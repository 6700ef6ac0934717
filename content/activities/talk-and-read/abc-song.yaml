id: abc-song
title: The ABC Song
emoji: 🔤
summary: Sing the alphabet, with a grand stop at the letter that belongs to your child.
description: One letter in this song is more important than all the others. When you reach it, everything stops for a cheer. Then the rest of the family get stops of their own.
ageMin: 3
ageMax: 5
durationMin: 5
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 5
mess: low
adult: leads
moments: [car, cooking, lying-down]
skills: [Sounds and letters, Singing]
benefits:
  - Listening for one letter shows that the song is made of separate names.
  - Picking up the tune after each stop keeps it going in your child's head.
supplies: []
hazards: [W-car, W-kitchen]
steps:
  - Sing or chant from A to Z with your child. Slow right down for L, M, N, O, P.
  - Tell them which letter starts their name, and ask them to call "Me!" when they hear it.
  - Sing again, and stop at their call for a fanfare, like "M is for Mia!" Then go on from there.
  - Add a stop for someone they love, like G for Grandpa, and sing on in that person's voice.
  - Go through once more with every stop, and stretch the Z into a long snore.
say:
  - I think your letter is coming.
  - You heard it before I did!
easier: Pause just before their letter, and sing it together.
harder: Sail past a stop by leaving its letter out, and see if they can tell you who is missing.
olderChild: Guard the letters of your own name, and beep for each one as it goes by.
keywords: [alphabet song, abcs, letters, nursery rhyme, preschool]
