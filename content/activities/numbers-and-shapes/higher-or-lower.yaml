id: higher-or-lower
title: Higher or Lower
emoji: 🃏
summary: Cross a bridge of cards by guessing whether each is higher or lower.
description: A two is an easy call, but a six is agony. Five good guesses in a row get you over the bridge. One wrong guess, and the troll has you.
ageMin: 5
ageMax: 7
durationMin: 10
setupMin: 2
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 4
mess: low
adult: joins
moments: [lying-down]
skills: [Counting, Problem solving]
benefits:
  - Comparing each card with the last fixes the order of numbers to ten.
  - Choosing the safer guess is a first brush with chance.
supplies:
  - materialId: playing-cards
    label: A deck of cards, with picture cards and jokers removed
hazards: []
safetyNote: Gather the cards afterward, since they are slick to step on.
steps:
  - Stretch out on the floor. Have your child deal six cards face down in a row and flip the first.
  - Ask whether the next will be higher or lower. Aces count as one.
  - Let them flip it. A right guess or an equal card moves them along.
  - Growl like a troll at a wrong guess and gobble up the row. Deal a new bridge for the next player.
  - Shuffle when the deck runs low. Stop once everyone has made it across.
say:
  - A nine! Not many cards can beat that.
  - Are you quite sure?
easier: Lay out ace to ten in order nearby, as a guide.
harder: Build a bridge of eight, and allow one card to be swapped on the way.
olderChild: null
keywords: [card games, hi-lo, more or less, probability]
