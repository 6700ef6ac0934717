id: musical-chairs
title: Musical Chairs
emoji: 🎶
summary: Dance until the song stops, then claim a seat, in a version where nobody is out.
description: This party game keeps the suspense and loses the scramble. A seat belongs to the first hand that touches it, so there is no need to dive. Whoever misses out gets to run the music.
ageMin: 4
ageMax: 7
durationMin: 10
setupMin: 2
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 6
mess: low
adult: joins
moments: [energy]
skills: [Rhythm and dance, Focus and self-control, Playing together]
benefits:
  - Each new song asks the feet for a different step.
  - Keeping to tiny steps when you want to dash takes real control.
  - Missing a seat and playing on makes small setbacks easier.
supplies:
  - materialId: chairs
    label: A sturdy chair for each player, none that fold or roll
hazards: [W-space]
safetyNote: Play barefoot or in shoes, with one person to a seat.
steps:
  - Set one chair aside. Back the rest right up to a wall, a big step apart, so they cannot tip backward.
  - Sing any tune, and dance around with your child, four steps from the seats.
  - Stop in the middle of a line. Everyone heads for a chair in tiny penguin steps, and you are usually the slowest.
  - Claim a seat by laying a hand on it, then turn and sit like royalty. A tie goes to the younger player.
  - Cheer whoever is left standing. They choose the next dance, do the singing and decide when to stop.
  - Bring back the spare chair for the last round, so that everybody gets a throne.
say:
  - Hand first, then bottom.
  - No seat for me, so I pick the dance!
easier: Have a chair for everyone from the start, and just find a new one each round.
harder: Make it a rule to touch the floor and clap twice before setting off.
olderChild: null
keywords: [party games, birthday, music game, dancing, rainy day]
