id: pizza-massage
title: Pizza Massage
emoji: 🍕
summary: Knead, spread and sprinkle a pretend pizza on your child's back.
description: Every topping has its own touch, and the pizza gets to choose them all. It is back drawing with a menu. Then you lie down and it is your turn.
ageMin: 3
ageMax: 7
durationMin: 10
setupMin: 0
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 3
mess: low
adult: joins
moments: [bedtime, lying-down]
skills: [Feelings and calming, Playing together]
benefits:
  - Slow, expected touch loosens the shoulders after a long day.
  - Asking what feels good teaches care for another person's body.
supplies: []
hazards: []
safetyNote: Use light hands only, and stay off the neck and spine. Stop whenever the pizza says so.
steps:
  - Lie on your side next to your child, who lies on their tummy. Knead their shoulders softly to make the crust.
  - Spread the sauce with a flat palm, in big, slow circles.
  - Take their order for toppings. Draw rings for onions, press dots for olives, and patter your fingertips for herbs.
  - Rest your warm hand in the middle for three breaths to bake it. Draw the slices with one finger.
  - Roll over and be the pizza yourself. Finish by sharing a pretend slice.
say:
  - What would you like on top?
  - Here comes a little more sauce.
easier: Do only the sauce and the sprinkles while they lean on you.
harder: Draw a topping without naming it, and have them tell which it was.
olderChild: null
keywords: [back drawing, back rub, story massage, relaxing, wind down]
