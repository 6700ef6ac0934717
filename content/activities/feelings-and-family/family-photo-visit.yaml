id: family-photo-visit
title: Family Photo Visit
emoji: 🖼️
summary: Knock on a face-down photo and see which loved one answers the door.
description: Each family photo is a little house with someone dear inside. You greet them just the way they greet your child. It keeps faraway people familiar between visits.
ageMin: 1
ageMax: 3
durationMin: 5
setupMin: 2
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 4
mess: low
adult: leads
moments: [bedtime]
skills: [Playing together, Talking and listening]
benefits:
  - Seeing their people lined up tells your child where they belong.
  - Each face comes with a name to hear and try out.
supplies:
  - materialId: photos
    label: 4 printed photos, including one of your child
hazards: []
safetyNote: Take photos out of their frames, and keep the corners from being chewed.
steps:
  - Lay the photos face down on the floor, with your child on your lap. Knock on one and wait for them to pat it.
  - Turn it over and say who is home. Do that person's special hello, like Grandma's squeeze or an uncle's whistle.
  - Visit the next doors as your child reaches for them. Save their own picture for last, and give it the biggest welcome.
  - Slide everyone in close around that picture, then wave to each as you stack them.
say:
  - Knock, knock. Who's home?
  - Grandma loves you.
easier: Use a single photo of you, held up next to your real face.
harder: Close all the doors again and ask where one person lives.
olderChild: Tell the little one something funny you remember about each person who answers.
keywords: [family photos, photo album, grandparents, relatives, missing someone]
