id: muddy-story-trail
title: Muddy Story Trail
emoji: 🐾
summary: Walk a lost toy animal home through real leaves, mud and rain.
description: This is a journey story your child can put their hands in. Each place has its own chant, and the hero gets gloriously dirty.
ageMin: 2
ageMax: 5
durationMin: 15
setupMin: 4
difficulty: easy
setting: outdoor
playersMin: 2
playersMax: 4
mess: high
adult: joins
moments: []
skills: [Stories, Talking and listening, Using the senses]
benefits:
  - The trail lays out first, next and last where your child can see them.
  - Words like "through" and "stuck" come with an action attached.
  - Crisp leaves and cold mud make each scene feel different.
supplies:
  - materialId: toy-animals
    label: A large, washable toy animal each
  - materialId: soil
    label: A patch of bare soil
  - materialId: leaves
    label: An armful of fallen leaves
  - materialId: water
    label: 2 cups of water
hazards: [W-sun]
safetyNote: Check the soil for animal mess first, and pick out anything small and hard.
steps:
  - Heap the leaves into a forest. One step away, stir half the water into the soil for a swamp.
  - Hand your child the animal and explain that it is lost. Push through the forest, chanting "rustle, rustle."
  - Wade into the swamp with a "squish, squelch." Get it thoroughly stuck, and let your child heave it out.
  - Cup your hands as home, and give it a big welcome. Travel the trail again, pausing for your child to supply the chants.
  - Pour the remaining water over the hero as a rain shower, and say "The end."
say:
  - Oh no, stuck in the mud!
  - Where does it go next?
easier: Visit only the swamp, with the words "in" and "out."
harder: Let your child build a new place on the trail and tell that part.
olderChild: Play the swamp monster. Hold the toy's feet in the mud until the little one pulls it free.
keywords: [small world play, sensory story, messy play, dinosaurs, backyard]
