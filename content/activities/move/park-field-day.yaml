id: park-field-day
title: Park Field Day
emoji: 🏅
summary: Hold your own sports day, with a sack race, a shot put and a victory lap.
description: Your child gets three tries at each event and competes only with their last try. An opening parade and a loud announcer make it feel like the real thing.
ageMin: 4
ageMax: 7
durationMin: 50
setupMin: 5
long: outing
difficulty: medium
setting: outdoor
playersMin: 2
playersMax: 8
mess: low
adult: leads
moments: [energy]
skills: [Running and jumping, Throwing and catching]
benefits:
  - Sprints and sack jumps build power in both legs.
  - Throwing for distance brings the whole body in behind the arm.
supplies:
  - materialId: pillowcase
    label: An old pillowcase for each athlete
  - materialId: socks
    label: 3 balled pairs of socks
hazards: [W-sun, W-road]
safetyNote: Hold the sack race on soft, level grass. The pillowcase is for legs only.
steps:
  - Carry the gear to a park. Make up a team name and parade once around your field, waving to the crowd.
  - Open with the shot put. Your child throws each sock ball as far as possible, trying to pass the one before.
  - Leave them where they land for the fetch sprint. Count aloud while your child brings them back one at a time.
  - Rest, then hold the sack race. They stand in the pillowcase, grip its edge and jump to you, five big steps away.
  - Run each event twice more, and add one that your child invents.
  - Close with a victory lap and an interview about their best moment.
say:
  - Athletes, take your places!
  - That's a new park record!
easier: Do the sack race as plain kangaroo jumps, with no sack.
harder: Join all the events into one nonstop race.
olderChild: null
keywords: [sports day, olympics, sack race, races, playdate]
