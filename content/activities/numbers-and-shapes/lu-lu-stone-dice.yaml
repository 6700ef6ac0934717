id: lu-lu-stone-dice
title: Lu-Lu Stone Dice
emoji: 🌺
summary: Paint dots on four flat stones and play a counting game from Hawaii.
description: First your child finds and paints the pieces. Then you take turns tumbling them and counting dots. Any that land blank are a gift to the next player.
ageMin: 5
ageMax: 7
durationMin: 35
setupMin: 2
difficulty: medium
setting: outdoor
playersMin: 2
playersMax: 4
mess: medium
adult: joins
moments: []
skills: [Counting, Hand control]
benefits:
  - Counting dots across several stones leads naturally to adding.
  - Dabbing neat, separate dots takes a careful fingertip.
supplies:
  - materialId: stones
    label: 4 flat stones, each about 4 cm (1.5 inches) wide
  - materialId: paint
    label: A blob of washable paint in a bright color
hazards: [W-sun]
steps:
  - Hunt for four flat stones together and rub them clean.
  - Have your child fingerprint one dot on the first, two on the next, then three and four. The backs stay blank.
  - Let them dry for 15 minutes while you go and explore. Then sit down at a soft patch of ground.
  - Take turns cupping all four and letting them tumble from just above the ground. Count the dots that show.
  - Give any blank stones to the next player for one bonus drop. They add those dots to their own turn.
  - Keep the running scores aloud yourself. The first player to reach 50 wins.
say:
  - All four face up makes ten!
  - Two blanks for me. Thank you very much.
easier: Skip the running score, and let the most dots win each round.
harder: Play to 100, with your child keeping their own total.
olderChild: null
keywords: [lulu, hawaiian, dice games, traditional games, adding]
