id: how-many-are-hiding
title: How Many Are Hiding?
emoji: 🐭
summary: See how many mice are still out, and work out how many are under the cup.
description: Five pasta mice are playing when a cat comes by. Some dash under the cup. Your child can tell how many without looking, which feels like a magic power.
ageMin: 5
ageMax: 7
durationMin: 10
setupMin: 1
difficulty: medium
setting: indoor
playersMin: 2
playersMax: 3
mess: low
adult: joins
moments: []
skills: [Counting, Problem solving]
benefits:
  - Splitting five in many ways teaches the pairs that make it.
  - Using what they see to find what they can't is real reasoning.
supplies:
  - materialId: dry-pasta
    label: 10 pieces of dry pasta for mice
    alternatives: [coins, pom-poms]
  - materialId: plastic-cups
    label: A cup you can't see through
    alternatives: [plastic-bowls]
hazards: []
steps:
  - Count five mice onto the table together and put the spares aside.
  - Ask your child to shut their eyes and meow. Slide some of the mice under the cup.
  - Have them count the mice that are left and say how many must be underneath.
  - Let them raise the cup to check, while you squeak in alarm.
  - Take turns as the cat. For the last round, tuck all five under, or none.
say:
  - There were five, and I only see three.
  - Can you see through cups?
easier: Play with three mice.
harder: Bring out all ten mice.
olderChild: null
keywords: [number bonds, missing number, subtraction, cat and mouse]
