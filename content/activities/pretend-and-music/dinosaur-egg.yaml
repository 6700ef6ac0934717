id: dinosaur-egg
title: Dinosaur Egg
emoji: 🦕
summary: Keep a wriggling egg warm and find out what hatches.
description: You have found a huge egg, and it taps back when you knock. Out comes a baby dinosaur with everything to learn. You have to work out what kind it is from how it acts.
ageMin: 2
ageMax: 5
durationMin: 10
setupMin: 1
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 4
mess: low
adult: joins
moments: [energy]
skills: [Imagination, Focus and self-control]
benefits:
  - Becoming a newborn creature means pretending with the whole body.
  - Staying curled up until the big moment is a happy kind of waiting.
supplies:
  - materialId: blanket
    label: A light blanket
    alternatives: [towel]
hazards: [W-space]
safetyNote: Drape the cover loosely and leave the head out.
steps:
  - Have your child curl up on the floor, and lay the blanket over their back.
  - Discover the egg. Rub it warm, knock softly and listen for a squeak.
  - Say "crick, crack" until they burst out. Gasp, and move the blanket out from under their feet.
  - Test your baby to see what kind it is. Ask it to stomp, flap and roar, and offer it a pretend tree to munch.
  - Give the new species a name, like Giggle-o-saurus, and lead it back to its nest for a nap.
say:
  - I think this egg just moved.
  - Do you have wings, little one?
  - What a roar for a baby!
easier: Be the egg first, so your child sees how to hatch.
harder: Have them choose a real dinosaur in secret and give you clues without words.
olderChild: Be the parent dinosaur, and give the hatchling lessons in roaring and tail swishing.
keywords: [dinosaurs, t rex, hatching, role play, dragons]
exceptions:
  - word: egg
    reason: The egg is the child, curled up.
