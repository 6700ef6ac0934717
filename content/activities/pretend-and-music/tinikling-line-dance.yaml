id: tinikling-line-dance
title: Tinikling Line Dance
emoji: 🎋
summary: Step in, in and out between two lines before the clap can catch a foot.
description: In this dance from the Philippines, feet dart between bamboo poles that snap together. Here the poles are chalk and the snap is your clap. It gets thrilling as the beat speeds up.
ageMin: 6
ageMax: 7
durationMin: 15
setupMin: 1
difficulty: hard
setting: outdoor
playersMin: 2
playersMax: 4
mess: low
adult: leads
moments: [energy]
skills: [Rhythm and dance, Balance]
benefits:
  - Dancing in threes gives the feet a new kind of beat to master.
  - Landing on one foot and changing direction builds agility.
supplies:
  - materialId: chalk
    label: 1 piece of chunky chalk
hazards: [W-sun]
safetyNote: Dance in sneakers, on dry paving that is closed to vehicles.
steps:
  - Draw two long lines 40 cm (16 inches) apart. Stand your child just outside, with one shoulder toward the lines.
  - Start a slow beat of two pats on your thighs and one clap. The clap is the poles snapping shut.
  - Have them step between the lines on the pats, nearest foot first. On the clap, that first foot lands on the far side.
  - Send them back the same way, starting with the foot that is in the air.
  - Call "snap" if a foot is down inside on a clap. Speed up after eight clean crossings.
  - Let your child keep the beat while you dance, and see who lasts longer.
say:
  - In, in, out. In, in, out.
  - The poles nearly got you!
easier: Jump with both feet, twice inside and then once astride the lines.
harder: Add a turn during the two inside steps.
olderChild: null
keywords: [bamboo dance, filipino, folk dance, sidewalk chalk, footwork]
