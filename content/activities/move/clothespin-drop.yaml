id: clothespin-drop
title: Clothespin Drop
emoji: 🎯
summary: Let go from chin height and listen for the clang.
description: This old party game looks too easy, since there is no throwing at all. Then the first clothespin bounces off the rim. The target shrinks as your aim improves.
ageMin: 4
ageMax: 7
durationMin: 10
setupMin: 1
difficulty: medium
setting: either
playersMin: 2
playersMax: 5
mess: low
adult: joins
moments: []
skills: [Throwing and catching, Hand control, Counting]
benefits:
  - Lining up hand and target is the first half of every good throw.
  - A clean drop needs finger and thumb to open at the same moment.
  - Each turn ends with counting what is in and what is out.
supplies:
  - materialId: clothespins
    label: 5 clothespins
  - materialId: pots
    label: A small metal pan
  - materialId: plastic-cups
    label: A wide plastic cup
hazards: []
safetyNote: Keep both feet on the floor, and pick up the misses before anyone steps on one.
steps:
  - Put the pan on the floor, and have your child stand tall with their toes almost touching it.
  - Show how to dangle a clothespin just below your chin, look down, and let go.
  - Take turns dropping all five. Count the ones that stay in.
  - Stand the cup inside the pan once someone lands four. A drop into the cup is a bullseye, and earns a bow from everyone.
  - Play until you have five bullseyes between you.
say:
  - Your hand was so still that time.
  - Mine keeps landing on my foot!
easier: Let your child drop from tummy height.
harder: Try it on one leg, or while strolling past without stopping.
olderChild: null
keywords: [clothes pegs, peg drop, party games, target practice, carnival]
