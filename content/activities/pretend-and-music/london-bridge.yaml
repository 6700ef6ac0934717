id: london-bridge
title: London Bridge
emoji: 🌉
summary: Duck under the bridge until it falls, then choose how to rebuild it.
description: Your arms are the bridge, and it comes down as a hug on the last word. Whoever is caught picks the next building material. A noodle bridge falls very differently from a brick one.
ageMin: 3
ageMax: 6
durationMin: 10
setupMin: 0
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 8
mess: low
adult: leads
moments: [energy]
skills: [Singing, Imagination]
benefits:
  - Dodging the last word means knowing where a verse ends.
  - Picturing a bridge of feathers or noodles is playful inventing.
supplies: []
hazards: [W-space]
safetyNote: Catch softly around the body, below the shoulders.
steps:
  - Kneel facing a wall and touch it with your fingertips, arms high. Have your child walk under the arch, around you and under again.
  - Sing or chant, "London Bridge is falling down, falling down, falling down. London Bridge is falling down, my fair lady."
  - Lower your arms into a hug on "lady." If they escape, sing again at a different speed.
  - Ask your captive what to rebuild with. Sing "Build it up with wiggly noodles," and be that kind of bridge.
  - Build the last bridge out of hugs, and let it collapse on everyone.
say:
  - Caught you! What should we build with?
  - This bridge feels very wobbly.
easier: Slow the song so that they are always caught, and offer two materials to pick from.
harder: Have your child sing the reason it fails, like "Wiggly noodles slip and slide."
olderChild: Join hands with the grown-up as the other half of the bridge, and set the speed of the song.
keywords: [nursery rhyme, singing game, party games, action song]
