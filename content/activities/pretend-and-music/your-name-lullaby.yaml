id: your-name-lullaby
title: Your Name Lullaby
emoji: 🌙
summary: Sing a lullaby made of your child's name and everyone who loves them.
description: This song has two notes and words you already know. Each line adds someone who loves your child, right down to the cat. It fades to a hum as eyes get heavy.
ageMin: 1
ageMax: 5
durationMin: 5
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 3
mess: low
adult: leads
moments: [bedtime, lying-down, car]
skills: [Singing, Feelings and calming]
benefits:
  - A two-note tune is simple enough for a small child to hum.
  - Hearing familiar names sung slowly helps a child feel secure.
supplies: []
hazards: [W-car]
steps:
  - Sing your child's name twice, sliding from a high note to a lower one, like a slow doorbell.
  - Add a line on the same notes, such as "Grandma loves you, Grandma loves you." Then sing the name again.
  - Go through family, friends and pets. Leave a pause in case your child wants to add someone.
  - Sing "and I love you" last. Drop the words and hum, softer each time, until there is only breathing.
say:
  - Who else?
  - Everyone is resting.
  - Hush now.
easier: Sing only their name and hum in between.
harder: Let your child sing a verse back, with your name in it.
olderChild: Whisper who comes next, and hum one low note underneath the song.
keywords: [lullaby, bedtime song, wind down, nap time, soothing]
