id: two-hands-three-toys
title: Two Hands, Three Toys
emoji: 🤲
summary: Fill both of your child's hands, then offer one more thing to hold.
description: Both hands are full, and here comes another present. Your child may drop one, hug them all or start a pile in their lap. You can almost see them thinking.
ageMin: 1
ageMax: 2
durationMin: 5
setupMin: 1
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 3
mess: low
adult: leads
moments: [lying-down]
skills: [Problem solving, Hand control]
benefits:
  - Running out of hands gives your child a real puzzle with many right answers.
  - Gripping one thing while reaching for the next gets both hands working together.
supplies:
  - materialId: toys
    label: 6 light, chunky toys that are easy to grab
  - materialId: plastic-bowls
    label: A big plastic bowl
hazards: []
steps:
  - Sit or lie on the floor by your seated child, with the toys behind you. Present one for each of their hands.
  - Hold out a third with great ceremony, and wait. Give them time to find their own way to take it.
  - Keep the presents coming until the whole armful tumbles. Say "Too many!" and start over.
  - Slide the bowl close on the next round, and drop one toy in as a hint. Cheer when it holds all six.
say:
  - For you!
  - And another!
  - Hands all full.
easier: Stop at three toys, and hold out your palm for one they want to put down.
harder: Ask them to bring you all six toys in a single trip.
olderChild: Deliver each present with a bow, then see how many you can hold using only elbows and knees.
keywords: [baby games, first puzzles, give and take, carrying, 12 months]
