id: sculpt-a-grown-up
title: Sculpt a Grown-Up
emoji: 🗿
summary: Lie still while your child bends your arms and fingers into a statue.
description: Wherever your child puts your hand, it stays. Being in charge of a whole adult is delightful, and all you do is lie there.
ageMin: 2
ageMax: 6
durationMin: 5
setupMin: 0
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 3
mess: low
adult: joins
moments: [lying-down]
skills: [Drawing and creating, Hand control, Playing together]
benefits:
  - Posing you turns an idea into a shape they can walk around.
  - Curling your fingers one by one is delicate work.
  - Moving another person gives practice at being gentle.
supplies: []
hazards: []
safetyNote: Lie on the floor and move along with your child's hands. Only the adult gets bent into shape.
steps:
  - Lie down and go floppy. Lift one of your hands with the other to show how it stays put.
  - Let your child arrange your elbows, knees and fingers. Make a soft creak each time something moves.
  - Ask what face the statue should have, and copy the one they show you.
  - Hold the pose while they step back and look. Give it a grand name, such as Sleepy Teapot.
  - Have them tap your nose to melt you, ready for the next statue or a rest.
say:
  - Creeeak. This hand is staying right here.
  - Am I finished yet?
easier: Offer just one hand to move up, down and sideways.
harder: Have your child sculpt you doing a secret sport, then try to guess it.
olderChild: Take the statue's other side, and shape it to match what the little one makes.
keywords: [sculptor, human statue, posing, tired parent, resting]
