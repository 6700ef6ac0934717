id: this-little-piggy
title: This Little Piggy
emoji: 🐷
summary: Tell a five-toe story that ends with a squeal all the way home.
description: Each toe is a pig with its own plans for the day. The smallest one runs home, and home is somewhere new each time. It works on fingers too when shoes have to stay on.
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
skills: [Stories, Talking and listening]
benefits:
  - Five lines in the same order make a first story with an ending to expect.
  - The squeal at the end is an easy sound to try.
supplies: []
hazards: []
safetyNote: Wiggle toes gently without pulling, and keep an arm around your child for the squirmy ending.
steps:
  - Take your child on your lap and wiggle a big toe. Say briskly, "This little piggy went to market."
  - Move along one toe for each line. Yawn "This little piggy stayed home," then boom "This little piggy had roast beef."
  - Sigh "This little piggy had none." Pause at the last toe before "And this little piggy cried wee, wee, wee, all the way home!"
  - Trot your fingers up to a home under their chin. Do the other foot, and let that piggy settle behind an ear.
say:
  - Wee, wee, wee!
  - More piggies?
easier: Use fingers, where your child can see each piggy up close.
harder: Ask where each piggy went today, and put their answers in the rhyme.
olderChild: Do the last piggy's squeal, and whisper to the grown-up where its home should be this time.
keywords: [nursery rhyme, toes, tickle game, pigs, baby games, lap game]
