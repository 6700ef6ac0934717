id: squeaky-clean-helper
title: Squeaky Clean Helper
emoji: 🧽
summary: Your child wipes a tray while you make the squeaks from across the kitchen.
description: Toddlers long to do real work next to you. Here their cloth seems to squeak whenever it moves, and goes silent when it stops. Your hands stay free for dinner.
ageMin: 1
ageMax: 3
durationMin: 5
setupMin: 1
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 3
mess: low
adult: nearby
moments: [cooking]
skills: [Helping and self-care, Hand control]
benefits:
  - Copying a real chore makes your child part of the kitchen team.
  - Pressing and sweeping side to side builds shoulder and wrist strength.
supplies:
  - materialId: washcloth
    label: A clean, barely damp washcloth
  - materialId: tray
    label: A light tray, or the one on their high chair
  - materialId: plastic-bowls
    label: 2 plastic bowls
hazards: [W-kitchen]
safetyNote: Use a cloth with no cleaner on it, because it will get sucked.
steps:
  - Seat your child on the floor or buckled in a high chair. Wipe the tray twice, saying "squeak, squeak," and leave the cloth there.
  - Go back to your work, and squeak whenever you see their cloth move. Match their speed, and stop when they do.
  - Deliver a bowl as the next job. Give it a deeper squeak, and the second bowl a tiny one.
  - Collect the clean things and shade your eyes from the shine.
say:
  - Squeak, squeak, squeak!
  - You're helping me.
easier: Squeak for any pat or flap of the cloth.
harder: Ask for the inside, the outside and the very bottom of each bowl.
olderChild: Take over the squeaks, and try to match the little one's wiping exactly.
keywords: [chores, cleaning, practical life, montessori, high chair]
