id: hide-and-seek
title: Hide-and-Seek
emoji: 🙈
summary: One counts, one hides, and the seeker looks in all the wrong places first.
description: The joy is in listening to you get closer while trying not to giggle. Young children often pick the same spot every time, and you should be astonished every time.
ageMin: 3
ageMax: 7
durationMin: 20
setupMin: 1
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 8
mess: low
adult: joins
moments: []
skills: [Problem solving, Focus and self-control]
benefits:
  - Choosing a spot means imagining what someone else can see.
  - Keeping silent as footsteps pass takes enormous self-control.
supplies: []
hazards: [W-hide, W-space]
safetyNote: Keep clear of window blinds, and agree on a call that means everyone comes out at once.
steps:
  - Walk through one or two rooms together, showing which places are allowed. Behind the sofa and under the table are good ones.
  - Cover your eyes and count loudly to twenty while your child hides.
  - Search with a running commentary. Check somewhere absurd, like inside your pocket, before you close in.
  - Take your own turn to hide, close by and where you can still peek at them. Give a whistle if they seem lost.
  - End with a round where they find you and lead you out.
say:
  - Ready or not, here I come!
  - Strange. This table has six legs today.
easier: Let them squeak from their spot whenever you call, and find them quickly.
harder: Let the hider try to sneak back to the counting place unseen.
olderChild: null
keywords: [hide and go seek, hiding, rainy day, party games, playdate]
