id: clock-solitaire
title: Clock Solitaire
emoji: 🕰️
summary: Send each card to its place on a clock before the four kings turn up.
description: Also called clock patience, this card game runs itself once it is dealt. Every card tells your child where to go next. The kings usually win, which makes beating them a great day.
ageMin: 6
ageMax: 7
durationMin: 20
setupMin: 2
difficulty: medium
setting: indoor
playersMin: 1
playersMax: 2
mess: low
adult: nearby
moments: [cooking]
skills: [Sorting and patterns, Counting, Focus and self-control]
benefits:
  - Sorting cards to their hours teaches the layout of a clock face.
  - Following the chain alone keeps a child focused to the end.
supplies:
  - materialId: playing-cards
    label: A full deck of 52 cards
hazards: [W-kitchen]
steps:
  - Have your child deal 12 cards face down like the hours of a clock, and one in the middle.
  - Let them keep dealing until each pile has four. Explain that aces are one, jacks eleven and queens twelve.
  - Tell them to flip the top middle card and lay it face up beside its hour. A three goes to three o'clock.
  - Have them flip a card from that hour's pile and move it to its own hour, and so on. Kings go in the middle.
  - Stop when the fourth king appears. Count the finished hours and deal again to beat that score.
say:
  - Six goes right at the bottom.
  - How many kings are out so far?
easier: Set the 3, 6, 9 and queen piles a little farther out as landmarks.
harder: Score every face-up card, counting them in twos.
olderChild: null
keywords:
  [clock patience, card games, telling time, independent play, one player]
