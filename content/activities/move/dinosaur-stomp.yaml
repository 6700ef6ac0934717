id: dinosaur-stomp
title: Dinosaur Stomp
emoji: 🦕
summary: Make the ground shake with every step your little dinosaur takes.
description: The smallest person in the house suddenly weighs as much as a bus. Each footfall booms, and the tree they are hunting shakes with fright. A dinosaur can do all this standing, crawling or sitting down.
ageMin: 1
ageMax: 2
durationMin: 5
setupMin: 1
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 3
mess: low
adult: leads
moments: [energy]
skills: [Balance, Imagination]
benefits:
  - Reaching up from knees or feet makes the whole body work to stay steady.
  - Roaring and munching along with you is a first taste of pretending.
supplies: []
hazards: [W-space]
safetyNote: Keep your free hand by your child's back while they stretch.
steps:
  - Kneel on a carpet two steps from your child. Raise one forearm as a tasty tree, rustle its fingers, and give a friendly roar.
  - Say a deep "boom" for each step or crawl they take toward it. Make the tree tremble every time.
  - Hold the treetop just above their head. Munch loudly when they touch it, and topple it only once they have let go.
  - Grow a new tree a little farther off. After five or so, pat the dinosaur's full tummy and trade roars.
say:
  - Boom, boom, boom!
  - Hungry dinosaur!
  - Roar!
easier: Plant the tree beside your seated child, and boom when their hands or heels hit the floor.
harder: Ask for high knees and heavy feet, then grow a tree that takes tiptoes.
olderChild: Make your arm a second tree, and let it creak slowly down after the little one lets go.
keywords: [dinosaurs, t rex, roaring, crawling, baby games]
