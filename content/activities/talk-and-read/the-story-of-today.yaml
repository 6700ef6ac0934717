id: the-story-of-today
title: The Story of Today
emoji: 🌅
summary: Tell your child's ordinary day as a once-upon-a-time tale.
description: You need no ideas for this story, because it has already happened. To a small child, a hero with their own name who ate breakfast is gripping stuff.
ageMin: 1
ageMax: 4
durationMin: 5
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 3
mess: low
adult: leads
moments: [bedtime, lying-down, car]
skills: [Stories, Memory]
benefits:
  - Their own day shows how a tale has a start, a middle and an end.
  - Hearing small moments again helps your child hold on to them.
supplies: []
hazards: [W-car]
steps:
  - Begin, "Once upon a time, there was a child called..." Pause, then say your child's name.
  - Tell three things they did, in order, each with a noise. "They ate lunch, yum yum. They saw a dog, woof!"
  - Wait after each part. Whatever sound or word your child offers goes into the story.
  - Bring the hero right up to this very moment, and close with, "And that child is you."
say:
  - And then... splash!
  - That was you!
easier: Tell only one thing that just happened, and tell it twice.
harder: Stop after breakfast and ask what the hero did next.
olderChild: Add one true thing the little one did today that the storyteller missed.
keywords: [bedtime story, storytelling, my day, wind down]
