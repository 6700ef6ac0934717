id: blanket-burrito
title: Blanket Burrito
emoji: 🌯
summary: Pat on pretend fillings, wrap your child up snugly, and take a nibble.
description: Your child is the filling and you are a very hungry cook. Many children find the snug wrap and slow pats deeply settling. Face and arms stay out the whole time.
ageMin: 3
ageMax: 6
durationMin: 10
setupMin: 1
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 3
mess: low
adult: leads
moments: [bedtime]
skills: [Feelings and calming, Playing together]
benefits:
  - Even, cozy pressure can help a wound-up body slow down.
  - Your child says "more" or "stop", and sees that you listen.
supplies:
  - materialId: blanket
    label: A light blanket, never a weighted one
hazards: []
safetyNote: Keep the face, neck and arms free and the chest loose. Unwrap as soon as they ask, and always before sleep.
steps:
  - Spread the blanket on the floor. Have your child lie in the middle, with its top edge below their armpits.
  - Ask what goes in this burrito. Sprinkle, spread or pat each pretend filling onto their legs and tummy.
  - Fold one side over them, then the other. Smooth it down with slow, flat hands from hips to feet.
  - Sniff your dinner and take a few noisy pretend bites.
  - Discover that you forgot something, and unwrap to add it. End when the filling rolls off the plate.
say:
  - Snugger, looser or just right?
  - This is the best one I ever made.
easier: Wrap only their legs while they sit up.
harder: Have them order five fillings, and catch you when you leave one out.
olderChild: Be the customer who orders ridiculous fillings, and sprinkle them on the little one's feet.
keywords: [blanket roll, cuddle game, deep pressure, calm down, wind down]
