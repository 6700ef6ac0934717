id: topsy-turvy-toys
title: Topsy-Turvy Toys
emoji: 🔄
summary: Everything has landed upside down, and your child sets it right.
description: The truck has its wheels in the air and the bear is on its nose. Toddlers know how things should look, and they love fixing a mistake.
ageMin: 2
ageMax: 3
durationMin: 5
setupMin: 1
difficulty: easy
setting: indoor
playersMin: 1
playersMax: 3
mess: low
adult: nearby
moments: [cooking]
skills: [Problem solving, Memory]
benefits:
  - Working out which way to turn a thing is the skill behind jigsaws.
  - Noticing what is wrong depends on recalling how it usually looks.
supplies:
  - materialId: toys
    label: 5 big toys with a clear top and bottom, such as trucks and animals
hazards: [W-kitchen]
steps:
  - Spread the toys upside down across a patch of floor in your view.
  - Gasp and point. Turn one over for your child to see, and make it sigh with relief.
  - Cry out in the voice of another toy while you cook. Give a vroom or a moo when they right it.
  - Admire the scene when all five are upright. They may want to flip them back for you to find.
say:
  - Upside down!
  - Turn me over!
  - Ahh, that's better.
easier: Hand them one toy at a time, upside down.
harder: Set out ten toys with only three flipped, for them to spot.
olderChild: Be the mischief elf who flips one toy back whenever the little one looks away.
keywords: [upside down, what's wrong, independent play, silly]
