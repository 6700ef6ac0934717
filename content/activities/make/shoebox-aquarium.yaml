id: shoebox-aquarium
title: Shoebox Aquarium
emoji: 🐙
summary: Build an undersea scene with fish that bob on paper springs.
description: A box on its side becomes a little world to peer into. Zigzag folds hold the sea creatures out from the back, so they quiver at a tap.
ageMin: 6
ageMax: 7
durationMin: 45
setupMin: 3
difficulty: hard
setting: indoor
playersMin: 1
playersMax: 3
mess: medium
adult: nearby
moments: []
skills: [Building, Drawing and creating]
benefits:
  - Tabs and springs show how folds make paper stand up.
  - Placing things near and far gives a picture depth.
supplies:
  - materialId: small-boxes
    label: A shoebox
  - materialId: paper
    label: 4 sheets of paper
  - materialId: crayons
    label: Crayons in sea colors
    alternatives: [markers]
  - materialId: glue
    label: Children's glue
    alternatives: [tape]
hazards: []
steps:
  - Stand the open box on a long side. Have your child color the inside like deep sea.
  - Let them draw five sea creatures, each smaller than their palm, and tear carefully around them.
  - Show how to fold a finger-long strip of doubled paper back and forth into a spring.
  - Have them attach one end to a creature and the other to the back wall. Short springs sag less.
  - Tear tall strips of seaweed. Fold a foot on each and fasten it near the front.
  - Crumple the scraps into boulders, with a cave for someone shy.
  - Visit the aquarium once it has set. Your child taps the roof to wake the fish and tells you about each.
say:
  - Someone is hiding behind that seaweed.
  - Which one is the rarest?
easier: Fold the springs yourself, and stop at three big fish.
harder: Add a clam with a hinged lid and a treasure inside.
olderChild: null
keywords: [diorama, under the sea, ocean, fish tank, mermaids, cardboard boxes]
