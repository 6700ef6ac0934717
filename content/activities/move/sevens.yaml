id: sevens
title: Sevens Wall Ball
emoji: 🧱
summary: Work down a ladder of seven ball tricks against a wall.
description: This old schoolyard game from Britain and Ireland has levels, like a video game. The tricks get harder as the count gets shorter, and no partner is needed.
ageMin: 6
ageMax: 7
durationMin: 20
setupMin: 1
difficulty: hard
setting: outdoor
playersMin: 1
playersMax: 4
mess: low
adult: nearby
moments: [energy]
skills: [Throwing and catching, Focus and self-control]
benefits:
  - A wall returns just what it is given, so throws soon get more exact.
  - Restarting a level after a drop builds the habit of trying again.
supplies:
  - materialId: soft-ball
    label: A large, light ball that bounces
hazards: [W-sun]
safetyNote: Choose a blank wall in a yard or playground, where a loose ball cannot roll toward traffic.
steps:
  - Stand your child two big steps from a wall, on hard ground. Call out each level as they reach it.
  - Begin with seven throws, catching each after one bounce. Follow with six caught straight off the wall.
  - Go on to five dribbles on the spot. Then do four throws that hit the ground before the wall.
  - Try three throws with a clap before the catch, and two with a touch of the knees.
  - Restart only the current level after a drop. With more players, a drop passes the ball on.
  - Finish with one high throw, a full turn around and a catch after the bounce.
say:
  - You're on fours already!
  - A higher throw buys you more time.
easier: Allow a bounce before the catch at every level.
harder: Go through all seven levels again on one leg.
olderChild: null
keywords: [seven up, ball tricks, playground games, independent play]
