id: race-car-pit-stop
title: Race Car Pit Stop
emoji: 🏎️
summary: Your child runs laps while you sit still and fix the car.
description: Every lap ends at your garage, where something new needs fixing. Children will run a long way for another ticklish tire change.
ageMin: 2
ageMax: 5
durationMin: 10
setupMin: 0
difficulty: easy
setting: outdoor
playersMin: 2
playersMax: 5
mess: low
adult: joins
moments: [energy]
skills: [Running and jumping, Imagination]
benefits:
  - Short sprints with rests between build stamina and good brakes.
  - Reporting what broke this time grows a small pretend story.
supplies: []
hazards: [W-sun]
safetyNote: Choose a lap on level grass, far from traffic, that you can see from start to end.
steps:
  - Sit on the grass and point out a tree or bush about ten big steps away.
  - Turn a pretend key on your child's back. Send them roaring out to it and back to you.
  - Do one repair per lap. Pat each foot for new tires, glug fuel into an elbow or polish their nose.
  - Give a new track report each time, such as bumpy ground, tight bends or thick fog.
  - Wave both arms for the final lap, then park the car in your lap to cool down.
say:
  - I heard those brakes squeal!
  - What needs fixing, driver?
  - All done. Go, go, go!
easier: Have them run small circles right around you.
harder: Ask for two laps between stops, with a dead halt right at your toes.
olderChild: Run a wider lap as the tow truck, and help change the little one's tires at each stop.
keywords: [cars, racing, running, backyard, park, vehicles]
