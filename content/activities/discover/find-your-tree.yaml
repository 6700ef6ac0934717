id: find-your-tree
title: Find Your Tree
emoji: 🌲
summary: Get to know a tree with your eyes shut, then pick it out with them open.
description: Trees all look alike until you have met one by touch. Your child memorizes its bumps, its width and its roots. Finding the very same knot again is a thrill.
ageMin: 5
ageMax: 7
durationMin: 20
setupMin: 1
difficulty: hard
setting: outdoor
playersMin: 2
playersMax: 3
mess: low
adult: leads
moments: []
skills: [Noticing nature, Using the senses, Memory]
benefits:
  - Close study shows that no two trunks are the same.
  - Hands and nose take over the job that eyes usually do.
  - Your child carries three clues in mind while checking each tree.
supplies: []
hazards: [W-sun, W-nature]
safetyNote: Choose level ground, and trunks free of vines, thorns, insects and low branches. Only an adult does the guiding.
steps:
  - Stand where five or six trees grow close by. Secretly choose one.
  - Ask your child to shut their eyes. Steer them slowly by the shoulders, along a winding route, and place their palms on the bark.
  - Have them gather three clues. They can reach around it, feel for lumps, and explore the roots with their feet.
  - Lead them back a different way before they look.
  - Follow as they test one trunk after another. When they are sure, ask to see the proof.
  - Play again with a new tree, then name the favorite so you can greet it next time.
say:
  - Find something only this tree has.
  - Do your fingers meet around the back?
easier: Choose between just two trees, one thin and one very wide.
harder: Allow only one hand and a count of ten to gather clues.
olderChild: null
keywords: [meet a tree, forest school, woods, bark, trees, park]
