id: row-your-boat
title: Row, Row, Row Your Boat
emoji: 🚣
summary: Rock to and fro as you sing, through calm seas and choppy ones.
description: Your lap is the boat and the song sets the pace. The words stay the same while the weather changes. Watch out for a crocodile on the way home.
ageMin: 1
ageMax: 4
durationMin: 5
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 3
mess: low
adult: leads
moments: []
skills: [Singing, Rhythm and dance, Balance]
benefits:
  - Hearing one short verse many times makes it easy to join in.
  - Rocking in time lets the whole body feel fast and slow.
supplies: []
hazards: []
safetyNote: Hold your child around the body, never by the hands, and keep the rocking smooth.
steps:
  - Sit on the floor with your child on your lap, facing you. Support their back.
  - Rock forward and back, singing, "Row, row, row your boat, gently down the stream. Merrily, merrily, merrily, merrily, life is but a dream."
  - Sing it again very slowly for a lazy day. Then go a little faster and sway sideways over the waves.
  - Spot a crocodile, squeal together and row for shore. Land with a cuddle.
say:
  - Row, row!
  - Big waves!
  - Eek, a crocodile!
easier: Rest your child's back against your chest and rock as one.
harder: Let your child pick the weather and sing the merrily line alone.
olderChild: Sit beside the grown-up, row in time and call out the animals you spot from the boat.
keywords: [rowing song, nursery rhyme, action song, boats, lap games]
exceptions:
  - word: stream
    reason: The stream is a word in the song.
