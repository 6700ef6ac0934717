id: coat-flip
title: The Coat Flip
emoji: 🧥
summary: Teach the preschool trick that puts a coat on in one big swoop.
description: It looks as if it will end up backward, and then somehow it is on. Your child dips, flips and is dressed with no help at all. Expect to be shown many times.
ageMin: 2
ageMax: 4
durationMin: 5
setupMin: 1
difficulty: medium
setting: indoor
playersMin: 2
playersMax: 4
mess: low
adult: leads
moments: []
skills: [Helping and self-care, Balance]
benefits:
  - Getting into a coat alone is a big win for a child who wants to do it all.
  - Bending low and sweeping up tall tests steady feet.
supplies:
  - materialId: clothes
    label: Your child's light, roomy coat, with empty pockets
hazards: []
safetyNote: Stand a big step apart, since zippers fly out during the flip. Use a coat with no drawstrings.
steps:
  - Lay the coat open on the floor, inside facing up. Stand your child at the collar end, so it looks upside down to them.
  - Point out two rabbit holes. Have them bend and slide a hand into each sleeve.
  - Call flip, and raise your own arms high for them to copy. The coat sails over their head and down their back.
  - Cheer as two hands pop out. Start the zipper and let them finish it.
  - Take it off for an encore, then end with a bow.
say:
  - Toes by the tag.
  - Dip, dip, and flip!
easier: Guide the coat over the top with your hand as their arms rise.
harder: Let them lay the coat out the right way by themselves.
olderChild: Lay out your own coat and count down to a double flip with the little one.
keywords: [getting dressed, coat trick, jacket, montessori, leaving the house]
