id: mancala
title: Mancala
emoji: 🥚
summary: Sow pieces around an egg carton and gather the most in your bowl.
description: Sowing games have been played across Africa for many centuries. This simple version has a soothing plink, plink rhythm, and counting ahead earns extra turns.
ageMin: 6
ageMax: 7
durationMin: 25
setupMin: 4
difficulty: hard
setting: indoor
playersMin: 2
playersMax: 2
mess: low
adult: joins
moments: []
skills: [Problem solving, Counting]
benefits:
  - Comparing moves before choosing one builds planning.
  - Dropping one piece per pocket makes counting exact.
supplies:
  - materialId: egg-carton
    label: A clean carton with 2 rows of 6 pockets, or 12 cups set out the same way
    alternatives: [plastic-cups]
  - materialId: dry-pasta
    label: 36 small pieces of dry pasta
    alternatives: [coins, pom-poms]
  - materialId: plastic-bowls
    label: 2 bowls
hazards: []
steps:
  - Tear off any lid and lay the carton between you, with a bowl at each end. Each player owns the near row and right-hand bowl.
  - Have your child put three pieces in every pocket.
  - Empty one of your own pockets on your turn. Drop its pieces one by one into the next pockets, heading toward your bowl.
  - Drop one in your bowl as you pass, then keep going along the other row. Pass over the other player's bowl.
  - Go again if your last piece lands in your bowl.
  - Stop when one row is empty. The other player banks what is left on their side, and the fuller bowl wins.
  - Play best of three, changing who begins.
say:
  - Can any pocket reach your bowl exactly?
  - Three turns in a row. You planned that!
easier: Start with two pieces in each pocket, and count out moves with a finger first.
harder: Add captures, where ending in an empty pocket on your side wins all the pieces opposite.
olderChild: null
keywords: [kalah, oware, african games, board games, strategy games]
