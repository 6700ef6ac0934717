id: doctors-office
title: Doctor's Office
emoji: 🤒
summary: Lie down and be the patient whose every treatment causes a new problem.
description: The doctor fixes your floppy foot, but now you can't stop quacking. Each remedy sends the trouble somewhere else. Playing doctor may be the most restful game there is.
ageMin: 2
ageMax: 6
durationMin: 15
setupMin: 1
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 4
mess: low
adult: joins
moments: [lying-down]
skills: [Imagination, Feelings and calming]
benefits:
  - Dreaming up remedies keeps a child adding to a shared story.
  - Being the one in charge can make real checkups feel more familiar.
supplies:
  - materialId: socks
    label: 4 socks to lay on as bandages
    optional: true
hazards: []
safetyNote: Treatments are all pretend. Nothing goes into mouths, ears or noses, and bandages are laid on loosely.
steps:
  - Lie down and call for the doctor. Show your child a foot that won't stop flapping.
  - Let them treat it with a pat, a sock bandage or a pretend shot. Sigh with relief.
  - Discover a side effect at once, like an elbow that quacks when pressed.
  - Keep the trouble moving after each fix. Turn into a dog at some point, so that they must be a vet.
  - Ask whether a hug and a rest might work, and recover completely.
say:
  - Is it serious, Doctor?
  - Much better. Oh dear, now my knee is giggling.
easier: Point to one sore spot at a time for a pat or a kiss.
harder: Have the doctor ask three questions and name the illness before treating it.
olderChild: Work the X-ray machine, and announce what strange thing you can see inside the patient.
keywords: [playing doctor, vet, hospital, nurse, role play, tired parent]
