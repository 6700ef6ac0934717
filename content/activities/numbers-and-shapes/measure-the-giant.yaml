id: measure-the-giant
title: Measure the Giant
emoji: 📏
summary: Lie on the floor while your child finds out how many books long you are.
description: A sleeping giant needs new pajamas, and someone has to take the measurements. Your child lays books from your heels to your head while you snore.
ageMin: 2
ageMax: 6
durationMin: 10
setupMin: 1
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 4
mess: low
adult: joins
moments: [lying-down]
skills: [Shapes and measuring, Counting]
benefits:
  - Laying things end to end with no gaps is how all measuring works.
  - Counting along the line turns a length into a number.
supplies:
  - materialId: picture-books
    label: About 10 picture books
hazards: []
safetyNote: Books slide when stepped on, so have your child crawl along beside the line.
steps:
  - Stack the books on the floor and place the first where your heels will be. Stretch out and start snoring.
  - Mumble for your child to add the next book, touching the first. Keep asking until the line reaches your head.
  - Count aloud as they pat each book in the line.
  - Stretch an arm out and ask to be measured for a sleeve.
  - Invite them to lie down by a line of books too, and compare your numbers.
say:
  - Zzz. One more book, please.
  - Seven books long! What a giant I am.
  - How long do you think my arm is?
easier: Measure just one of your legs.
harder: Have them guess first, then see how the answer changes with the books turned sideways.
olderChild: Measure the giant's other side in hand lengths, without waking them up.
keywords: [how tall, nonstandard units, length, tired parent]
