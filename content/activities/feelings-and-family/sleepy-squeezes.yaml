id: sleepy-squeezes
title: Sleepy Squeezes
emoji: 🤲
summary: Squeeze the last wiggles gently down your child's legs and out of their toes.
description: In many Indian homes, a daily massage called malish is part of caring for little ones. This playful version works over pajamas. You find each leftover wiggle, ease it out and puff it away.
ageMin: 1
ageMax: 3
durationMin: 5
setupMin: 0
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 2
mess: low
adult: leads
moments: [bedtime]
skills: [Feelings and calming, Using the senses]
benefits:
  - The same slow pattern each night signals that rest is coming.
  - Steady touch helps your child feel where their arms and legs are.
supplies: []
hazards: []
safetyNote: Press only as hard as you would on a ripe peach. Stop if your child turns or wriggles away.
steps:
  - Rest your child against you. Rub your palms warm and show them, so they know what is coming.
  - Wrap a hand around one thigh and give five soft squeezes, moving down to the foot.
  - Pluck an invisible wiggle off the toes, show it to them, and puff it away. Do the other leg and both arms.
  - Finish with three long strokes over their hair, each slower than the one before.
say:
  - Ready for squeezes?
  - Down to the toes.
  - Bye-bye, wiggle.
easier: Do only the feet, while your child cuddles in.
harder: Ask them to show you where one last wiggle is hiding.
olderChild: Catch each of the little one's wiggles in your hands and blow it softly out the door.
keywords: [baby massage, malish, calming, wind down, india]
