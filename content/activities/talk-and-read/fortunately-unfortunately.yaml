id: fortunately-unfortunately
title: Fortunately, Unfortunately
emoji: 🍀
summary: One of you lands the hero in trouble, and the other gets them out.
description: Good news and bad news take turns in this seesaw of a story. Children love foiling your disasters almost as much as causing their own.
ageMin: 5
ageMax: 7
durationMin: 10
setupMin: 0
difficulty: medium
setting: either
playersMin: 2
playersMax: 5
mess: low
adult: joins
moments: [car, waiting, cooking]
skills: [Stories, Problem solving]
benefits:
  - Every twist has to grow out of the one before.
  - Your child dreams up a way out of one fix after another.
supplies: []
hazards: [W-car, W-kitchen]
steps:
  - Open with a hero and a snag. "A penguin set off for school. Unfortunately, the bus was full of lions."
  - Have your child reply with good news, starting with "Fortunately." Perhaps the lions were asleep.
  - Spoil it again. "Unfortunately, the penguin had to sneeze."
  - Trade jobs after five rescues, so your child makes the trouble.
  - Agree that the last line is always a "Fortunately," and get the penguin home.
say:
  - You'll never get out of this one.
  - Oh, that's a clever escape!
easier: Use "Oh no" and "But luckily," and offer two rescues to choose from.
harder: Rule out magic, so each rescue must use something already in the story.
olderChild: null
keywords:
  [good news bad news, luckily unluckily, storytelling, road trip, dinner table]
