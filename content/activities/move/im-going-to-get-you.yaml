id: im-going-to-get-you
title: I'm Going to Get You
emoji: 🐾
summary: A slow, thumping crawl chase that always ends in a cuddle.
description: You are the slowest chaser in the world, and your child just keeps getting away. Most of the giggles come in the pause before you pounce.
ageMin: 1
ageMax: 3
durationMin: 5
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 4
mess: low
adult: leads
moments: [energy]
skills: [Running and jumping, Playing together]
benefits:
  - Quick getaways, on knees or feet, build the push needed for running.
  - Looking back to invite another chase is a chat without words.
supplies: []
hazards: [W-space]
steps:
  - Get on all fours a body length from your child. Smile and announce that you are coming to get them.
  - Thump forward three slow paces, then freeze. Give them time to crawl or toddle off.
  - Miss twice, grabbing the air. On the third try, gather them up for a noisy kiss and let go.
  - Wait for a look that asks for more. To finish, crawl away yourself and collapse when they reach you.
say:
  - Here I come!
  - Missed!
  - Got you!
easier: Stay sitting and let just your fingers creep across the floor toward their toes.
harder: Name one corner as home, where you can never catch them.
olderChild: Crawl in circles around the chaser to lure them away from the little one.
keywords: [chase, crawling, roughhousing, gonna get you]
