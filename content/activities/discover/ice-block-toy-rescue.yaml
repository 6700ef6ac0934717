id: ice-block-toy-rescue
title: Ice Block Toy Rescue
emoji: 🐧
summary: Freeze toy animals at least four hours ahead, then melt them free.
description: The animals are locked in ice, and only your child can get them out. Warm dribbles slowly free a tail, then a leg. Start it in the morning or the night before.
ageMin: 4
ageMax: 7
durationMin: 20
setupMin: 240
difficulty: medium
setting: either
playersMin: 2
playersMax: 4
mess: medium
adult: joins
moments: []
skills: [Experimenting, Problem solving]
benefits:
  - Your child follows the same water from runny to solid and back.
  - Choosing where to pour next turns melting into a plan.
supplies:
  - materialId: toy-animals
    label: 4 or 5 plastic animals
  - materialId: plastic-bowls
    label: 2 wide plastic bowls
  - materialId: water
    label: Cold water to freeze, and lukewarm water for later
  - materialId: spoons
    label: A big spoon for each rescuer
hazards: []
safetyNote: Loose bits of ice can choke, so take each one away as it breaks off. Pause to warm cold fingers.
steps:
  - Have your child lay the animals in one bowl. Add water one thumb-width deep, and freeze it for four hours or overnight.
  - Bring it out and wet the top, so fingers will not cling. Let your child knock on the ice and tug a tail.
  - Put a cupful of lukewarm water in the second bowl. Show how to spoon it onto one spot until a hollow forms.
  - Keep dribbling and wiggling until an animal slides free. Pour off the melt and refill the warm bowl as you go.
  - Warm each rescued animal in cupped hands, then empty both bowls.
say:
  - The water went hard!
  - Hold on, tiger, we're coming.
  - That leg is starting to wiggle.
easier: Run the ice under the faucet first, so the animals are nearly loose.
harder: Use cold water on one animal and warm on another, and see which gets out first.
olderChild: null
keywords:
  [ice melting, frozen dinosaurs, ice excavation, sensory, science, summer]
