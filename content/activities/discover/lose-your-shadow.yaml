id: lose-your-shadow
title: Lose Your Shadow
emoji: 👥
summary: On a sunny day, try every trick to get away from your shadow, until one works.
description: Your child's shadow copies everything and will not let go of their feet. Running fails, and so does shaking. Stepping into the shade feels like winning a magic contest.
ageMin: 2
ageMax: 5
durationMin: 10
setupMin: 0
difficulty: easy
setting: outdoor
weather: sunshine
playersMin: 2
playersMax: 5
mess: low
adult: joins
moments: [energy]
skills: [Noticing nature, Experimenting, Running and jumping]
benefits:
  - Moving in and out of shade shows that shadows need sunshine.
  - Each failed escape leads to a new idea to try.
  - Dashing away from a shadow means lots of starts and turns.
supplies: []
hazards: [W-sun]
safetyNote: Play on open ground far from traffic, and keep eyes down on the shadows.
steps:
  - Stand with the sun behind you, early or late in the day. Wave until your child spots their shadow waving back.
  - Run away from it together, then look down. Act shocked that it came along.
  - Try kicking it off one foot, sneaking away on tiptoe, and crouching to make it tiny.
  - Stand so your big shadow swallows theirs. Step aside and let it pop out again.
  - Creep into the shade of a tree or wall and cheer, because it has gone at last.
say:
  - It's still following you!
  - Where did it go?
easier: Wiggle your own shadow and let your child stomp on it.
harder: Make your two shadows hold hands while your real hands stay apart.
olderChild: Stand behind the little one and give their shadow extra arms, antlers or wings.
keywords: [shadows, shadow play, sunny day, light, playground]
