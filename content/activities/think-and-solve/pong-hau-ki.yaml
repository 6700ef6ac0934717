id: pong-hau-ki
title: Pong Hau K'i
emoji: ♟️
summary: Slide two coins each around five spots until one player is stuck.
description: This trapping game from China takes ten seconds to draw. There is only ever one empty spot, so a child can really see a move ahead.
ageMin: 6
ageMax: 7
durationMin: 10
setupMin: 1
difficulty: medium
setting: either
playersMin: 2
playersMax: 2
mess: low
adult: joins
moments: []
skills: [Problem solving, Memory]
benefits:
  - With two moves at most to compare, your child can think each one through.
  - Knowing the trap when it comes around again keeps them out of it.
supplies:
  - materialId: paper
    label: A sheet of paper
  - materialId: pencil
    label: A pencil
  - materialId: coins
    label: 4 coins or small bricks, 2 of one color and 2 of another
    alternatives: [building-bricks]
hazards: []
steps:
  - Draw a big square with no top side, then an X joining its corners. Circle the four corners and the middle.
  - Put your two coins on the top corners. Your child's go on the bottom corners, and they move first.
  - Take turns sliding one of your own coins along a line to the empty circle next to it. There is no jumping.
  - Win by leaving the other player with no move. Wander into a trap yourself early on, with both your coins down one side.
  - Call a draw if nobody is stuck after a couple of minutes. Change ends, and play five games.
say:
  - If you go there, where can I go?
  - I'm boxed in. You got me!
easier: Let them take back any move that gets them trapped.
harder: Begin with an empty board, and take turns choosing where the coins start.
olderChild: null
keywords: [china, umul gonu, horseshoe game, board games, strategy games]
