id: nature-scavenger-hunt
title: Nature Scavenger Hunt
emoji: 🌿
summary: Roam a park to find ten things, one for each finger.
description: This hunt needs no list, because your child's fingers keep score. The first five finds are quick and the next five take some thought. Any answer counts if they can talk you into it.
ageMin: 4
ageMax: 7
durationMin: 25
setupMin: 0
difficulty: medium
setting: outdoor
playersMin: 2
playersMax: 6
mess: low
adult: leads
moments: [energy]
skills: [Noticing nature, Problem solving]
benefits:
  - Hunting for one detail makes a familiar park look new.
  - Open clues let your child decide what fits and why.
supplies: []
hazards: [W-sun, W-nature]
safetyNote: Agree that hunters stay in your sight, far from traffic and open water. Point to finds and leave them in place.
steps:
  - Sit somewhere with a clear view and call it base. Tell your child that each find earns one raised finger.
  - Send them to find something yellow, then dash back and tell you about it. Follow with rough, round, fuzzy and wet.
  - Slap a high five with the full hand. Stroll to a different part of the park and choose a new base.
  - Ask for something nibbled, something just starting to grow, and something older than you. Then ask for an animal's home.
  - Make the tenth clue something you have never noticed here. They must keep looking until you are truly surprised.
  - Celebrate with a high ten, and let them give you three clues for the way out.
say:
  - Convince me. Why does that count?
  - I have walked past that a hundred times!
easier: Stop at five finds, and hunt for them side by side.
harder: Give double clues, like something both smooth and brown.
olderChild: null
keywords: [nature hunt, nature walk, forest school, woods, park, outdoor games]
