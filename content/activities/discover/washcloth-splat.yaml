id: washcloth-splat
title: Washcloth Splat
emoji: 💦
summary: On a warm day, drop a dripping washcloth and peel it up to see the mark.
description: Toddlers love to drop things, and here it is the whole point. A dry cloth lands without a sound. A soaked one smacks down and leaves a big dark star.
ageMin: 1
ageMax: 3
durationMin: 10
setupMin: 2
difficulty: easy
setting: outdoor
weather: warmth
playersMin: 2
playersMax: 4
mess: medium
adult: joins
moments: []
skills: [Experimenting, Using the senses]
benefits:
  - Dropping a dry cloth and then a wet one shows what water changes.
  - Your child feels the cloth grow heavy and hears it land louder.
supplies:
  - materialId: washcloth
    label: 2 washcloths or adult socks
    alternatives: [socks]
  - materialId: water
    label: About 1 liter (1 quart) of water, in a bottle for you to pour, with its top in your pocket
hazards: [W-sun]
safetyNote: Use a patio or park path away from cars. Check that it is cool and clear of grit and stones.
steps:
  - Sit together on dry paving that no car can reach. Drop a dry cloth and listen to nothing much.
  - Soak the other cloth and hand it over, dripping. Wait for your child to drop or fling it.
  - Peel it up together and pat the dark shape underneath. Wet it again and pick a fresh spot.
  - Wring out the last drips over their toes. Go back to the first mark and see how it has faded.
say:
  - Heavy and wet.
  - Splat!
easier: Lay the wet cloth on your open hand for your child to push off.
harder: Compare a drop from knee height with one from as high as they can reach.
olderChild: Slam down the biggest splat you can, and tell the little one what animal it looks like.
keywords: [water play, summer, dropping, patio, backyard]
