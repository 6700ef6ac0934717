id: big-goal-little-goal-soccer
title: Big Goal, Little Goal Soccer
emoji: ⚽
summary: A one-on-one match where the goal shrinks each time you score in it.
description: Your child shoots at a huge goal, and you shoot at a small one. The posts keep moving, so the match stays close and you can both really try.
ageMin: 4
ageMax: 7
durationMin: 20
setupMin: 2
difficulty: medium
setting: outdoor
playersMin: 2
playersMax: 6
mess: low
adult: joins
moments: [energy]
skills: [Running and jumping, Balance]
benefits:
  - Running with a ball at their feet builds stamina and footwork.
  - Planting one leg to shoot with the other takes balance at speed.
supplies:
  - materialId: soft-ball
    label: A light ball to kick
  - materialId: shoes
    label: 4 spare shoes for goalposts
    alternatives: [clothes, plastic-bottles]
hazards: [W-sun]
safetyNote: Play on grass far from traffic. Keep the ball low, with no headers or sliding tackles.
steps:
  - Mark two goals, 12 big steps apart. Your child shoots at one four steps wide, and you at one half that size.
  - Warm up by letting them dribble the whole way with little taps and shoot.
  - Kick off from the middle, feet only. Your child may run, but you may only walk.
  - Shrink a goal by one shoe length whenever someone scores in it. The scorer does a victory dance.
  - Wrap up with three penalty kicks each, and a handshake.
say:
  - Little taps keep it close.
  - You went right around me!
easier: Stand still as a statue defender for them to steer past.
harder: Count only the goals kicked with their weaker foot.
olderChild: null
keywords: [football, kickabout, sports, backyard, park]
