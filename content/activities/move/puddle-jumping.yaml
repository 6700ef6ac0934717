id: puddle-jumping
title: Puddle Jumping
emoji: ☔
summary: Head out after the rain to find the splashiest puddle in the park.
description: Today, getting soaked is the whole plan. Each puddle gets a tiptoe, a march and a mighty stomp, and the best one earns a second visit.
ageMin: 2
ageMax: 6
durationMin: 35
setupMin: 5
long: outing
difficulty: easy
setting: outdoor
weather: rain
playersMin: 2
playersMax: 3
mess: high
adult: joins
moments: [energy]
skills: [Running and jumping, Experimenting]
benefits:
  - Going for a bigger splash gets knees bending and feet leaving the ground.
  - Trying toes, heels and flat feet shows which one splashes most.
supplies:
  - materialId: shoes
    label: Rain boots, or old shoes that can get wet
  - materialId: towel
    label: A towel to leave by the door
    optional: true
hazards: [W-water, W-road, W-sun]
safetyNote: Use only puddles where you can see the bottom, and stay away from drains, ice and flowing water.
steps:
  - Put on boots and walk to a park path with no traffic. Test each puddle with your own foot first.
  - Tiptoe through side by side, trying to make no ripples at all.
  - March back with high knees. Then let your child stomp or spring into the middle as hard as they like.
  - Look at how far the drops flew, and follow your wet footprints on to the next one.
  - Return to the champion puddle for three last splashes, then go home and get dry.
say:
  - That splash reached my knees!
  - Tiny steps first. Now a big one!
easier: Stand at the edge together and pat it with one boot.
harder: Try to clear a small puddle in one leap, landing with dry heels.
olderChild: Give every puddle a name and a splash score out of ten.
keywords: [rainy day, muddy puddles, wellies, splashing, rain walk]
