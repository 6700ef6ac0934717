id: shiny-penny-lab
title: Shiny Penny Lab
emoji: ✨
summary: Test three ways to clean a dull penny and find the one that works in seconds.
description: Salt alone does nothing, and vinegar alone is slow. Together they turn a brown coin bright while you count. The prize is a penny that is half old and half new.
ageMin: 5
ageMax: 7
durationMin: 20
setupMin: 3
difficulty: medium
setting: indoor
playersMin: 2
playersMax: 3
mess: medium
adult: joins
moments: []
skills: [Experimenting, Counting]
benefits:
  - Testing each ingredient alone shows that the mix is what matters.
  - Timing every dip aloud gives a reason to count steadily.
supplies:
  - materialId: coins
    label: 8 dull copper coins
  - materialId: vinegar
    label: Half a cup (120 ml) of vinegar
  - materialId: salt
    label: 2 teaspoons of salt
  - materialId: plastic-bowls
    label: 3 small plastic bowls
hazards: []
safetyNote: The mix stings eyes and scraped fingers. Pour it away as soon as you finish, and wash the bowls well.
steps:
  - Set out one bowl with half the salt and one with half the vinegar. Swirl the rest of both together in the third.
  - Ask your child to bet on a bowl, then slide one coin into each.
  - Count to ten together, three times over. Fish the coins out and compare them with an undipped one.
  - Have them pinch a fresh coin and hold it halfway into the winning bowl. Count again and admire the stripe.
  - Let them shine the rest of the treasure, or make spots with drips from a fingertip.
  - Rinse and dry the coins, then wash hands.
say:
  - It's changing right in front of us.
  - Which bowl gets your vote?
easier: Use only the mixed bowl and enjoy the before and after.
harder: Leave one coin unrinsed and out of reach overnight, and predict what color it will turn.
olderChild: null
keywords: [cleaning pennies, coins, science, chemistry, pirate treasure]
