id: mulberry-bush-kitchen-song
title: Mulberry Bush Kitchen Song
emoji: 🥄
summary: Sing each thing you do while your child cooks an invisible dinner too.
description: The old mulberry bush song fits any job at all. You sing what your hands are doing, and your child mimes along from their spot. Then they choose a verse for you.
ageMin: 2
ageMax: 4
durationMin: 5
setupMin: 0
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 4
mess: low
adult: leads
moments: [cooking]
skills: [Singing, Imagination]
benefits:
  - Fitting new words to one tune is a first step in making up songs.
  - Stirring a pot that isn't there calls on the mind's eye.
supplies: []
hazards: [W-kitchen]
steps:
  - Seat your child on the floor, in view. Sing or chant, "Here we go round the mulberry bush, the mulberry bush, the mulberry bush."
  - Add your job while they mime it. Try "This is the way we stir the soup, stir the soup, stir the soup."
  - End each verse with "before we eat our dinner," and two claps from your child.
  - Make new verses as you scrub, sprinkle and mash. Sing any job they suggest, even tickling the noodles.
  - Ask to try their invisible dinner, and finish with "This is the way we rub our tummies."
say:
  - Show me your biggest stir.
  - What should we do to the potatoes?
easier: Repeat one verse with one big action.
harder: Have your child mime a job in silence, and sing your guess.
olderChild: Make up the most ridiculous kitchen job you can, and teach the little one its action.
keywords: [this is the way, nursery rhyme, action song, dinner time]
