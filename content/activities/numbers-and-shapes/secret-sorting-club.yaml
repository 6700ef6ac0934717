id: secret-sorting-club
title: Secret Sorting Club
emoji: 🚪
summary: Work out why some toys get into the club and others are turned away.
description: You are the very serious guard at the door, and you have one secret rule. Your child sends toys up to knock. The two growing groups are the only clue.
ageMin: 5
ageMax: 7
durationMin: 15
setupMin: 2
difficulty: hard
setting: indoor
playersMin: 2
playersMax: 4
mess: low
adult: joins
moments: [lying-down]
skills: [Sorting and patterns, Problem solving]
benefits:
  - Seeing what a group has in common is the heart of sorting.
  - Choosing a toy to test a hunch is careful thinking.
supplies:
  - materialId: toys
    label: About 12 toys of all kinds
  - materialId: towel
    label: A towel for the club floor
    alternatives: [blanket]
hazards: []
safetyNote: Leave out tiny toys if a child under 3 is around.
steps:
  - Spread out the club floor and lie beside it. Pick a rule you can see, like "has legs" or "has some red."
  - Have your child bring the toys up one at a time. Say "come in" or "not today," with no reason.
  - Keep the refused toys in a row, so both groups are easy to study.
  - Ask your child to predict each answer after the first five. Three right in a row earns a guess at the rule.
  - Swap jobs. End with a party that every toy gets into.
say:
  - So sorry, Mr. Truck. Not today.
  - What is the same about everyone inside?
easier: Tell them first whether the rule is about color, size or body parts.
harder: Use a rule with two parts, such as soft and has a tail.
olderChild: null
keywords: [guess my rule, classifying, logic, odd one out]
