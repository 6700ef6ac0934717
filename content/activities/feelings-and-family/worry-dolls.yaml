id: worry-dolls
title: Worry Dolls
emoji: 😌
summary: Draw a tiny friend who looks after one worry for the night.
description: In Guatemala, children tell their troubles to little dolls before they sleep. Your child makes a paper one and hands a worry over. Saying it aloud is often what makes it smaller.
ageMin: 4
ageMax: 7
durationMin: 15
setupMin: 1
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 4
mess: low
adult: joins
moments: [bedtime]
skills: [Feelings and calming, Drawing and creating]
benefits:
  - Putting a worry into words gives it edges and an end.
  - Designing a kind face makes the helper truly their own.
supplies:
  - materialId: paper
    label: A sheet of paper for every two people
  - materialId: crayons
    label: A few bright crayons
    alternatives: [markers]
hazards: []
steps:
  - Tear the paper into quarters. Take one piece each and draw a person about as tall as a finger.
  - Have your child add bright stripes and big ears, for good listening. Ask what this helper is called.
  - Go first, and tell yours a small, everyday worry, like being late tomorrow.
  - Invite them to tell theirs, aloud or in a whisper. Hold back from fixing it.
  - Fold the spare pieces around the helpers as sleeping bags, and set them by the bed for the night shift.
say:
  - She'll hold that one, so you can rest.
  - Would you like me to hear it too?
easier: Let them tell it anything at all about the day.
harder: Check in the morning whether the worry has shrunk, and plan one small step together.
olderChild: null
keywords: [worries, anxiety, nervous, guatemala, starting school, wind down]
