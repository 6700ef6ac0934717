id: toothbrush-safari
title: Toothbrush Safari
emoji: 🦷
summary: Spot tiny animals hiding behind your child's teeth and brush them out.
description: There is a giraffe behind that back tooth, and it is on the move. Play at the usual brushing time, and the search reaches every corner. Mouths open wide when there is news from inside.
ageMin: 2
ageMax: 5
durationMin: 5
setupMin: 1
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 3
mess: low
adult: leads
moments: [bedtime]
skills: [Helping and self-care, Imagination]
benefits:
  - Following the same trail each night teaches where teeth need cleaning.
  - Picturing a hippo in their mouth gives your child a story to add to.
supplies: []
hazards: []
safetyNote: Keep your child seated while the toothbrush is out. Use a tiny smear of toothpaste under 3, and a small dab after.
steps:
  - Sit on the floor with your child leaning back on your arm. Ask for a lion's yawn, and whisper that you see a tiny giraffe.
  - Follow it along the bottom teeth with small circles of the toothbrush. Report as it slips behind them and over the top.
  - Spot a monkey upstairs and track it the same way. Ask for a crocodile grin to do the fronts.
  - Hand over the toothbrush after two minutes, so they can hunt for stragglers from your lap.
  - Take the toothbrush back before they get up. Let them spit the animals out if they can, and wave goodbye until tomorrow.
say:
  - I can see its tail!
  - Who is in there tonight?
easier: Look for one animal they know, and make its noise as you go.
harder: Call out where the animal is, and let them steer there before your turn.
olderChild: Make a mystery animal noise, so everyone knows what to look for in the little one's teeth.
keywords: [brushing teeth, toothbrushing, bedtime routine, zoo animals, dentist]
