id: uh-oh-teddy
title: Uh-Oh, Teddy!
emoji: 🧸
summary: Act out a three-word story about a bear who keeps sliding down.
description: Teddy wants to reach the top of your knee, and it keeps going wrong. The whole tale uses only "up," "uh-oh" and "hooray," so your child can soon tell it.
ageMin: 1
ageMax: 2
durationMin: 5
setupMin: 0
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 2
mess: low
adult: leads
moments: [lying-down]
skills: [Stories, Talking and listening]
benefits:
  - Try, fail and try again is the shape of many stories to come.
  - A few words, repeated with actions, are easy to join in with.
supplies:
  - materialId: stuffed-animals
    label: A teddy or other stuffed animal
hazards: []
steps:
  - Sit or lie on the floor with one knee bent into a mountain. Walk Teddy up it, puffing "up, up, up."
  - Wobble near the top, look at your child, and let Teddy slide down to them. "Uh-oh!"
  - Hold out your hand for Teddy and try twice more. After each tumble, wait to see if your child says it first.
  - Ask your child to give Teddy a push. This time the bear makes it, and everyone cheers.
say:
  - Up, up, up.
  - Uh-oh!
  - You helped. Hooray!
easier: Count any pat on Teddy as the push that saves the day.
harder: Give your child the bear and let them act it out while you watch.
olderChild: Be the rescue helicopter that flies Teddy over to the little one after every fall.
keywords: [first words, teddy bear, toy story time, up and down, tired parent]
