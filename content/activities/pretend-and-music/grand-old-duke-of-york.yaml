id: grand-old-duke-of-york
title: Grand Old Duke of York
emoji: 💂
summary: March tall, march low and get stuck halfway.
description: This marching rhyme tells your body just what to do. Stretch on every up and squat on every down. A child who isn't walking yet gets to ride.
ageMin: 1
ageMax: 5
durationMin: 5
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 8
mess: low
adult: leads
moments: [energy]
skills: [Rhythm and dance, Singing]
benefits:
  - Marching matches the feet to a strong, steady beat.
  - Acting out each line makes the words of a song easy to learn.
supplies: []
hazards: [W-space]
safetyNote: Hold a rider in both arms and move smoothly, so their head stays steady. Marchers go up and down by themselves.
steps:
  - March in place, beside your child or holding them close. Chant, "Oh, the grand old Duke of York, he had ten thousand men."
  - Grow tall for "He marched them up to the top of the hill." Sink low for "and he marched them down again."
  - Stretch and squat to "And when they were up, they were up, and when they were down, they were down."
  - Wobble on bent knees for "And when they were only halfway up, they were neither up nor down." Repeat a little faster, then salute.
say:
  - March, march!
  - Way up!
  - Way down!
easier: Sit on the floor with your child on your knees, and make your knees the hill.
harder: Do it all backward, crouching for up and stretching for down.
olderChild: Be the Duke, march in front and order a snail verse or a speedy one.
keywords: [nursery rhyme, marching song, action song, up and down]
