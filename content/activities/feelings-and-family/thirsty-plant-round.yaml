id: thirsty-plant-round
title: Water the Thirsty Plants
emoji: 🌻
summary: On a warm, dry day, find the plants that need a drink and hear them gulp it down.
description: Your child does the watering and you do the voices. A droopy, croaky plant perks right up and says thank you. A park tree or a tuft of grass is just as grateful.
ageMin: 2
ageMax: 5
durationMin: 15
setupMin: 2
difficulty: easy
setting: outdoor
playersMin: 2
playersMax: 4
mess: medium
adult: joins
moments: []
skills: [Helping and self-care, Noticing nature]
benefits:
  - Spotting a need and meeting it is the heart of caring for others.
  - Your child learns that plants drink from the ground, through their roots.
supplies:
  - materialId: water
    label: About 2 liters (2 quarts) of water, in a pitcher that you carry
  - materialId: plastic-cups
    label: A small plastic cup
    alternatives: [measuring-cup]
hazards: [W-sun, W-nature]
steps:
  - Stop by a plant you know and droop your whole body. Croak, in its voice, that you are so thirsty.
  - Have your child pat the ground to check that it is dry. Half fill their cup.
  - Point to the plant's feet and let them pour. Gulp loudly and rise up tall as it soaks in.
  - Listen for the next customer. Give big trees deep voices, and little sprouts squeaky ones.
  - Go back along the row when the water is gone, so each plant can say thanks.
say:
  - Glug, glug. Ahh, that's better!
  - Who else looks thirsty?
easier: Stay with one big tree, where any spill is a hit.
harder: Let them judge who needs a sip, a full cup or nothing today.
olderChild: Scout ahead for the driest plant, and call the little one over in its voice.
keywords: [watering plants, gardening, chores, backyard, summer]
