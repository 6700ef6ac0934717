id: chalk-a-smile-trail
title: Chalk a Smile Trail
emoji: 😊
summary: Draw surprises on a park path for strangers, then sit back and count the smiles.
description: Your child makes a present for people they have never met. Chalk footprints lead walkers to a crown, a pair of wings and a dance spot. Watching a grown-up actually twirl is the reward.
ageMin: 4
ageMax: 7
durationMin: 35
setupMin: 2
difficulty: easy
setting: outdoor
playersMin: 2
playersMax: 6
mess: medium
adult: joins
moments: []
skills: [Playing together, Drawing and creating]
benefits:
  - Cheering up passersby shows your child that they can add to their community.
  - A picture has to be big and clear for a stranger to understand it.
supplies:
  - materialId: chalk
    label: 3 or 4 pieces of chunky chalk
hazards: [W-sun]
safetyNote: Choose a park path where chalk is allowed and nobody drives or bikes. Stay together when people pass.
steps:
  - Ask your child what might cheer up someone having a gloomy day. Pick three spots, ten steps apart, on a park path.
  - Draw a giant crown at the first, with a place to stand. Let them color it while you write "You rule!"
  - Make wings at the second and a swirly dance floor at the third. Invite them to invent a fourth.
  - Link the stops by tracing around their feet, then test the whole trail yourselves.
  - Sit nearby and act casual. Nudge each other for every smile, and cheer silently if anyone dances.
  - Sign it with a heart and leave it for the rest of the day's walkers.
say:
  - Someone's coming. Look normal!
  - You just made that person's day better.
easier: Draw a row of smiling faces, each bigger than the last.
harder: Have them chalk a short, kind message at every stop.
olderChild: null
keywords: [sidewalk chalk, kindness, neighbors, chalk walk, park]
