id: shy-hand-kitten
title: Shy Hand Kitten
emoji: 🐱
summary: Your hand is a tiny kitten that purrs only for a gentle touch.
description: The word gentle means little until a child feels what it does. Soft strokes make this kitten purr and snuggle closer. It is good practice for meeting a pet or a new baby.
ageMin: 1
ageMax: 3
durationMin: 5
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 3
mess: low
adult: leads
moments: [waiting, lying-down, bedtime]
skills: [Feelings and calming, Focus and self-control]
benefits:
  - Your child sees that their touch changes how someone else feels.
  - Slowing an excited hand is an early kind of self-control.
supplies: []
hazards: []
safetyNote: Real pets and babies still need you right there, however gentle your child becomes.
steps:
  - Make a fist with two knuckles raised as ears. Peep it out from under your other arm with a small mew.
  - Stroke it slowly yourself and purr. Creep it toward your child and wait.
  - Purr loudly for any soft touch. After a whack or grab, tuck it quietly away for three seconds, then try again.
  - Let the kitten nuzzle their cheek, turn around twice, and doze off in their lap.
say:
  - Gentle hands.
  - Kitty likes that.
easier: Slide the kitten under your child's resting hand and purr right away.
harder: Swap, so their hand is the kitten and tells you what it likes.
olderChild: Make a second shy animal with your fist, and invent its happy noise for the little one.
keywords: [gentle hands, new baby, hitting, cats, pets, empathy]
