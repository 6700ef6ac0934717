id: the-clever-crow
title: The Clever Crow
emoji: 🐦
summary: Get a toy out of a tall cup without reaching in or tipping it.
description: An old fable tells of a crow who raised the water in a pitcher to reach it. Here is a bath time riddle with the same happy flash of understanding.
ageMin: 4
ageMax: 7
durationMin: 10
setupMin: 1
difficulty: medium
setting: indoor
playersMin: 2
playersMax: 3
mess: low
adult: leads
moments: [bath]
skills: [Problem solving, Experimenting]
benefits:
  - Having each answer ruled out pushes your child to find a fresh one.
  - They see that a floating thing rises along with the water.
supplies:
  - materialId: bath
    label: A shallow bath
  - materialId: plastic-cups
    label: 2 plastic cups, one tall and one small
  - materialId: toys
    label: A chunky floating toy that fits loosely in the tall cup
  - materialId: washcloth
    label: A washcloth
hazards: [W-size]
steps:
  - Sit your child in the bath with the small cup and the cloth nearby. Drop the toy into the empty tall cup.
  - Hold that cup upright in front of them. Their finger and thumb are a beak that can pinch the toy only at the rim.
  - Let them think. If they are stumped, wonder aloud what that toy does in the water.
  - Caw with delight when they pour water in and float it up. Empty the cup, take away the small one and ask again.
  - Retire each method once it works. They might squeeze the cloth, cup their hands or splash it full.
  - Count up all the ways your crow found before you pull the plug.
say:
  - Beaks can't reach that far down.
  - It's rising! What made you think of that?
easier: Start with the cup half full, so the toy is already bobbing.
harder: Challenge them to find five different ways, one without using their hands to carry water.
olderChild: null
keywords: [bath time, aesop, brain teaser, floating, science]
