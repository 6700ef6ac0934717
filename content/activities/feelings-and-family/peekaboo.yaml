id: peekaboo
title: Peekaboo
emoji: 🙈
summary: Hide your face, wait a beat, and come back smiling.
description: Families play this all over the world, calling coucou in France and inai inai baa in Japan. The joke is that you always come back. It gets funnier once your child controls the doors.
ageMin: 1
ageMax: 2
durationMin: 5
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 3
mess: low
adult: leads
moments: [waiting, lying-down]
skills: [Playing together, Memory]
benefits:
  - Your smile and their giggle make a first back-and-forth game.
  - Your child keeps your face in mind while it is out of sight.
supplies: []
hazards: []
safetyNote: Play on the floor or with your child strapped in a seat, since both your hands are busy.
steps:
  - Catch your child's eye, then cover your face with your hands. Wait two seconds and open them with a soft peekaboo.
  - Repeat until they expect it. Then peep over the top, or around one side.
  - Stay hidden until they pull your hands apart. If they cover their own eyes, wonder aloud where they went.
  - Open the doors one last time, very slowly, and come out with a kiss.
say:
  - Where am I?
  - Peekaboo!
  - There you are!
easier: Spread your fingers so your child can still see your eyes.
harder: Come back different each time, with puffed cheeks or fast asleep.
olderChild: Hide your face too, and keep the little one guessing about who will pop out first.
keywords: [peek-a-boo, peepo, baby game, lap game, separation]
