id: life-size-chalk-zoo
title: Life-Size Chalk Zoo
emoji: 🦒
summary: Measure out real animals on the playground and draw them at full size.
description: A giraffe is much taller than it looks in a book. You pace out its true size, and your child draws it and lies down beside it. By the end, there is a whole zoo to tour.
ageMin: 5
ageMax: 7
durationMin: 60
setupMin: 3
long: outing
difficulty: medium
setting: outdoor
playersMin: 2
playersMax: 5
mess: medium
adult: joins
moments: []
skills: [Shapes and measuring, Counting, Drawing and creating]
benefits:
  - Pacing out a length turns a number into something a child can see.
  - Drawing to fit two marks calls for big, planned strokes.
supplies:
  - materialId: chalk
    label: 6 pieces of chunky chalk
hazards: [W-sun, W-road]
safetyNote: Choose paving that vehicles cannot reach, and feel that it is cool before anyone lies down.
steps:
  - Walk to a big paved playground where chalk is allowed. One long stride of yours is about 1 m (3 feet).
  - Have your child mark both ends of one of your strides and draw an emperor penguin that tall.
  - Ask them to stand where they think a giraffe's head would reach. Count out five strides to check, then draw it together.
  - Add an elephant three strides tall and a crocodile five strides long. Break for a drink and a run.
  - Pace out twelve strides for a T. rex. Draw just its teeth, its back and the tip of its tail.
  - Let your child lie along each animal to see how many of them would fit. Chalk the number beside it.
  - Take a tour with your child as the zookeeper.
say:
  - Its legs alone are taller than you!
  - How many of you make one crocodile?
easier: Draw the outlines yourself and let your child add faces and spots.
harder: Pace out a blue whale at 25 strides and work out how many giraffes fit along it.
olderChild: null
keywords: [sidewalk chalk, animal sizes, dinosaurs, measuring, playground]
