id: pattern-thief
title: Pattern Thief
emoji: 🦝
summary: Use a pattern to work out what the thief has taken.
description: Spoon, sock, spoon, sock, and then a gap! Your child reads the pattern aloud to name the stolen piece. The thief has to give it back and say sorry.
ageMin: 4
ageMax: 6
durationMin: 10
setupMin: 2
difficulty: medium
setting: indoor
playersMin: 2
playersMax: 4
mess: low
adult: joins
moments: []
skills: [Sorting and patterns, Problem solving]
benefits:
  - Chanting a line aloud reveals the part that repeats.
  - Naming a piece from its neighbors is reasoning from clues.
supplies:
  - materialId: spoons
    label: 6 spoons
  - materialId: socks
    label: 6 socks
hazards: []
safetyNote: Lay the line on a table or away from where people walk.
steps:
  - Start a line that goes spoon, sock, spoon, sock. Let your child carry it on to the end.
  - Ask them to shut their eyes. Steal one piece and put it behind your back.
  - Have them chant along the line and name what belongs in the gap. Hand it over, looking guilty.
  - Build a new pattern, such as sock, sock, spoon. Steal two pieces this time.
  - Let your child be the thief for the last case, while you play detective.
say:
  - You'll never work out what I took!
  - Say it from the start.
  - Caught again! How did you know?
easier: Always take the piece at the very end.
harder: Slide the pieces together after stealing, so there is no gap to see.
olderChild: Design a tricky pattern with four pieces in each repeat, and be the master thief.
keywords: [patterns, repeating patterns, what comes next, detectives]
