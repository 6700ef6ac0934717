id: moon-and-stars
title: Stargazing
emoji: 🌙
summary: On a clear evening, spot the first star and cover the moon with a thumb.
description: The longer you look, the more stars appear. The brightest ones show even in a city. In winter they come out well before bedtime.
ageMin: 3
ageMax: 7
durationMin: 15
setupMin: 2
difficulty: easy
setting: outdoor
weather: nightfall
playersMin: 2
playersMax: 6
mess: low
adult: joins
moments: []
skills: [Noticing nature, Shapes and measuring]
benefits:
  - Looking up on different nights shows that the moon changes and moves.
  - Hiding the moon behind a thumb hints that faraway things look small.
supplies: []
hazards: [W-sun]
safetyNote: Pick a spot you know by day, away from traffic and drops. Stand still whenever you look up.
steps:
  - Go out about forty minutes after sunset and turn your backs to any lamps. See who spots a star first.
  - Search for the moon, and trace its shape in the air. If it is not up tonight, pick the brightest star instead.
  - Have your child cover one eye and blot it out with a thumb. Pretend to pinch it and pop it in a pocket.
  - Decide together whether each light is a star, a planet or a plane. Stars twinkle, planets shine steadily, and planes blink and move.
  - Throw the pocketed light back into the sky, make a wish, and go in.
say:
  - There's another one. It wasn't there before!
  - People have really walked on the moon.
easier: Carry your child, and just find the moon and say hello.
harder: Join five stars into a picture, name it, and find it again tomorrow.
olderChild: null
keywords: [stargazing, night sky, space, planets, constellations]
