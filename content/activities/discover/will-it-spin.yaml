id: will-it-spin
title: Will It Spin?
emoji: 🌀
summary: Give kitchen things a twist and find out which one whirls the longest.
description: A spoon whirls like a propeller, while a sock just sulks. Show the twist once, and your child can run the trials alone. Flipping a thing over can turn a dud into a champion.
ageMin: 4
ageMax: 7
durationMin: 10
setupMin: 1
difficulty: easy
setting: indoor
playersMin: 1
playersMax: 3
mess: low
adult: nearby
moments: [cooking]
skills: [Experimenting, Hand control]
benefits:
  - Trying each thing both ways up reveals that curved bottoms spin best.
  - A good launch takes a quick snap of finger and thumb.
supplies:
  - materialId: spoons
    label: 2 metal spoons, one big and one small
  - materialId: plastic-bowls
    label: A plastic bowl
  - materialId: plastic-cups
    label: A plastic cup
  - materialId: socks
    label: A sock
hazards: [W-kitchen]
steps:
  - Seat your child on a smooth, hard floor. Lay down a spoon, pinch it just behind the scoop, and give it a sharp twist.
  - Hand over everything to test. Spinners go in one pile and duds in another.
  - Tell them that every dud gets two more chances, upside down and on its side.
  - Let them start two spinners, one right after the other. Whichever lasts longer takes on the next.
  - Watch the champion's final spin, and count aloud until it stops.
say:
  - That one is still going!
  - Which part of it touches the floor?
easier: Push the tip of a spoon handle sideways with one finger.
harder: Keep three things spinning at once, restarting each before it stops.
olderChild: null
keywords: [spinning tops, spinners, friction, science, independent play]
