id: teddy-peace-talks
title: Teddy Peace Talks
emoji: 🕊️
summary: Two toys are having an argument, and only your child can settle it.
description: It is much easier to be wise about someone else's fight. You voice two very unreasonable animals while your child hears both sides. The deal only counts when both toys agree.
ageMin: 5
ageMax: 7
durationMin: 10
setupMin: 1
difficulty: hard
setting: indoor
playersMin: 2
playersMax: 4
mess: low
adult: leads
moments: [lying-down]
skills: [Feelings and calming, Playing together, Problem solving]
benefits:
  - Hearing each toy out shows that two people can feel wronged at once.
  - The words they try here come in handy with real friends.
  - A rejected deal pushes your child to think of another.
supplies:
  - materialId: stuffed-animals
    label: 2 stuffed animals
  - materialId: socks
    label: One sock, to argue over
hazards: []
safetyNote: Keep the quarrel silly and made up. Save it for a calm time, well after any real fight.
steps:
  - Lie back with an animal in each hand, squabbling over the sock. Have them beg your child for help.
  - Let your child choose who speaks first. One needs it as a hat, and the other saw it first and has a cold foot.
  - Ask the peacemaker to tell each animal how the other one feels.
  - Invite a solution, and have one toy find a snag. If they must take turns, who starts, and for how long?
  - Accept the second or third idea with joy, and have your child coach the apology.
  - Bring one more case, like a wrecked tower. End with both animals hugging the peacemaker.
say:
  - But it's not fair!
  - What could work for both of them?
easier: Offer two solutions and let your child pick the fairer one.
harder: Bring a case where one toy did harm by accident and will not say sorry.
olderChild: null
keywords: [sharing, sibling fights, conflict, empathy, saying sorry]
