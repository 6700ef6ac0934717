id: one-for-you
title: One for You
emoji: 🍌
summary: Share out a snack piece by piece, with your child as the server.
description: Toddlers love to feed a grown-up. Dealing out soft fruit, one for you and one for me, turns a snack into their first fair share.
ageMin: 1
ageMax: 3
durationMin: 10
setupMin: 2
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 4
mess: medium
adult: joins
moments: []
skills: [Counting, Playing together]
benefits:
  - Watching three pieces become two, then one, shows numbers changing.
  - Giving food away and getting some back makes sharing feel good.
supplies:
  - materialId: soft-fruit
    label: Half a ripe banana or other soft fruit, in tiny pieces
  - materialId: plastic-bowls
    label: A plastic bowl for each person
hazards: []
steps:
  - Wash hands and sit down to eat, each with an empty bowl. Keep the fruit by you.
  - Deal one piece to your child and one to yourself until you have three each.
  - Eat them slowly together. After each bite, point to what is left and count it.
  - Hand your child the next pieces one by one, and hold out your bowl. Thank them grandly for anything that arrives, however squashed.
say:
  - One for you.
  - One for me.
  - All gone!
easier: Deal a single piece each, and wait for a sign that they want more.
harder: Give yourself three and your child one, and ask them to make it fair.
olderChild: Be the waiter, and work out how many pieces you need so that everyone gets three.
keywords: [sharing, snack time, high chair, counting food]
