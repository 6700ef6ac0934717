id: mystery-taste-test
title: Mystery Taste Test
emoji: 👅
summary: Shut your eyes, take a nibble, and name the fruit.
description: Familiar fruit is oddly hard to name with your eyes closed. With your nose pinched, the flavor almost disappears. Your child gets to test you too.
ageMin: 3
ageMax: 7
durationMin: 15
setupMin: 5
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 5
mess: medium
adult: joins
moments: []
skills: [Using the senses, Talking and listening]
benefits:
  - Tasting without looking shows how much the nose and tongue each do.
  - Judging each bite brings out words like tangy, juicy and mushy.
supplies:
  - materialId: soft-fruit
    label: 3 kinds of soft fruit, such as banana, ripe pear, peach or strawberry
  - materialId: spoons
    label: A spoon for each taster
hazards: []
steps:
  - Show your child all three fruits, and promise there will be no tricks. Mash a few spoonfuls of each.
  - Have them sit and close their eyes. Put a loaded spoon in their hand, to smell first and then taste.
  - Wait until they swallow before asking for the name. Carry on until each fruit has had a turn.
  - Close your own eyes once their mouth is empty, and let them serve you. Give your verdict like a very grand chef.
  - Crown the best flavor and share what is left.
say:
  - Mine is slippery and a little sour.
  - What gave it away?
easier: Use two fruits, and let them open their eyes and point to the one they tasted.
harder: Lick a little with your noses pinched, then let go and notice the flavor arrive.
olderChild: null
keywords: [blind taste test, five senses, snack time, food, tasting]
