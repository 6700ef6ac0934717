id: foil-boats
title: Foil Boats
emoji: ⛵
summary: Shape a boat from foil and load it with spoons until it sinks.
description: Every boat in this game goes down in the end, and the shipwreck is the fun. Your child spots where the water got in and builds a better one. Wide and flat usually wins.
ageMin: 4
ageMax: 7
durationMin: 20
setupMin: 3
difficulty: hard
setting: indoor
playersMin: 2
playersMax: 3
mess: medium
adult: joins
moments: [bath]
skills: [Experimenting, Building, Counting]
benefits:
  - Each wreck gives a clue about what to change next.
  - Pinching up leakproof corners is real boat building.
  - Keeping track of the cargo shows which design did best.
supplies:
  - materialId: bath
    label: A shallow, warm bath
  - materialId: foil
    label: 3 sheets of foil, each as long as your forearm
  - materialId: spoons
    label: About 10 metal spoons, big and small
hazards: []
steps:
  - Fold each sheet in half for strength, tucking in the thin edges. Kneel by your child as they sit in the bath.
  - Show how to bend up the sides and pinch the corners. Let them shape the first boat any way they like.
  - Launch it and count in spoon passengers together until it goes under. If it holds them all, add rain by the handful.
  - Talk about where the water came in. Build the next boat wider, or with taller sides, and try to beat the score.
  - Send the champion through a storm of hand waves. Gather every spoon and scrap of foil before your child gets out.
say:
  - It's sitting lower with every passenger.
  - What would you change on the next one?
easier: Shape the boats yourself and let your child do the loading.
harder: Use half as much foil and try to carry the same load.
olderChild: null
keywords: [tin foil boats, boat challenge, floating, science, stem, bath time]
