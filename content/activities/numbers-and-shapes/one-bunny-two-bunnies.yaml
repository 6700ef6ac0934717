id: one-bunny-two-bunnies
title: One Bunny, Two Bunnies
emoji: 🐇
summary: Knock on the burrow and see how many hand bunnies come out.
description: Your hands are two shy bunnies who live behind your back. A knock might bring one, or both, or none at all. Your child does the knocking.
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
moments: [waiting]
skills: [Counting, Imagination]
benefits:
  - Seeing one, two and none again and again builds a feel for how many.
  - Feeding a hand as if it were a pet is early pretending.
supplies: []
hazards: []
safetyNote: You need both hands, so settle your child on the floor or buckled in their seat first.
steps:
  - Make a bunny with each hand, with two fingers up for ears. Show both, then hop them behind your back.
  - Invite your child to pat your knee. Bring out one bunny, say "one" and let it nuzzle one of their hands.
  - Send out two at the next pat, to nuzzle both hands. Mix it up, and now and then send none.
  - Let your child give each bunny a pretend nibble. Hop them home one at a time.
say:
  - One bunny.
  - Two bunnies!
  - No bunnies!
easier: Bring the bunnies out whenever your child looks for them.
harder: Have your child knock once for one bunny and twice for two.
olderChild: Add your own two bunnies, and call out how many ears there are each time.
keywords: [finger play, rabbits, how many, baby games]
