id: into-my-arms
title: Into My Arms
emoji: 🤗
summary: Kneel, fling your arms wide, and let your child come charging in for a hug.
description: German parents play this with the call "Who is coming into my arms?" Each arrival earns a different kind of hug. Crawling counts just as much as charging.
ageMin: 1
ageMax: 4
durationMin: 5
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 4
mess: low
adult: leads
moments: [energy]
skills: [Playing together, Balance]
benefits:
  - Leaving and being welcomed back builds trust that you will be there.
  - Every start and stop is practice at staying steady.
supplies: []
hazards: [W-space]
steps:
  - Kneel two steps from your child on carpet or grass. Open your arms as wide as they go and call their name.
  - Catch them around the body and rock from side to side, as if they had been away for years.
  - Scoot back a little farther and open up again. Give a jiggly hug this time, then a growly bear hug.
  - Make the last one a melting hug, and hold on until they let go first.
say:
  - Who's coming?
  - It's you!
  - Big bear hug.
easier: Sit just out of reach, so one crawl or lean gets them there.
harder: Have them wait while your arms are crossed, and set off only when they open.
olderChild: Invent the next kind of hug, then arrive in slow motion to wrap around the outside.
keywords: [hugs, cuddles, connection, germany, wer kommt in meine arme]
