id: park-record-breakers
title: Park Record Breakers
emoji: 🏆
summary: Tour the park with a measuring string and make a book of its records.
description: Somewhere in your park are the longest leaf, the tallest blade of grass and the thickest post. Your child is the official judge. Each record stands only until they find something better.
ageMin: 5
ageMax: 7
durationMin: 60
setupMin: 5
long: outing
difficulty: medium
setting: outdoor
playersMin: 2
playersMax: 5
mess: low
adult: joins
moments: []
skills: [Shapes and measuring, Counting, Noticing nature]
benefits:
  - One measuring tool lets your child compare things that are far apart.
  - Hunting for the longest leaf means looking closely at many.
supplies:
  - materialId: string
    label: 1 m (3 feet) of thin string
  - materialId: paper
    label: A sheet of paper, folded into a booklet
  - materialId: pencil
    label: A pencil
hazards: [W-sun, W-nature, W-road]
safetyNote: Carry the string and pencil yourself between stops, and keep both off play equipment.
steps:
  - Knot the string at every hand width before you set out.
  - Choose four records on the way, such as longest leaf, biggest footprint, tallest grass and thickest post.
  - Find three entries for the first record. Your child lays the string along or around each and counts the knots.
  - Sit down to draw the record holder on its own page, with its number.
  - Move to a new part of the park for each record. Take a long play break halfway.
  - Read out the results like a prize ceremony, and save the book to beat next time.
say:
  - Three knots! We have a new leader.
  - Could anything beat that one?
easier: Measure small things of five knots or fewer.
harder: Write down a guess for each entry, then work out how many knots off it was.
olderChild: null
keywords: [measuring walk, longest and shortest, nature math, park outing]
