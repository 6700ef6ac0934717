id: memory-missions
title: Memory Missions
emoji: 🕵️
summary: Send your child off with a list of silly jobs that gets longer each time.
description: You are headquarters, and headquarters stays on the sofa. Your agent hears the orders once, then has to carry them across the room without any falling out.
ageMin: 3
ageMax: 7
durationMin: 10
setupMin: 0
difficulty: medium
setting: indoor
playersMin: 2
playersMax: 4
mess: low
adult: leads
moments: [lying-down, energy]
skills: [Memory, Talking and listening]
benefits:
  - Doing one job while holding the next in mind is working memory.
  - Orders given only once are worth listening to closely.
supplies: []
hazards: [W-space]
steps:
  - Lie down and whisper a one-part mission, such as touch the door with your elbow.
  - Have your child repeat it, run and do it, then report back with a salute.
  - Give two new parts next, such as crawl around the table and moo at the wall. Add a part after each success.
  - Let them radio in for a hint if they get stuck. Stay at that length for a round or two.
  - Make the final mission end with bringing a hug to headquarters.
say:
  - Agent, listen very carefully.
  - Both parts, in the right order. Excellent work.
easier: Point to each place as you name it, and stop at two parts.
harder: Give four parts, to be carried out from last to first.
olderChild: null
keywords: [spies, secret agent, following directions, tired parent, sick day]
