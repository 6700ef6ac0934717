id: follow-the-leader
title: Follow the Leader
emoji: 👣
summary: Travel in a line and do whatever the person in front does.
description: The leader marches, ducks and wiggles, and everyone behind does the same. The best part comes when the line turns around and your child is in charge.
ageMin: 2
ageMax: 5
durationMin: 10
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 8
mess: low
adult: joins
moments: [energy]
skills: [Running and jumping, Playing together]
benefits:
  - Switching between fast and slow steps gives better control of a run.
  - Being copied shows your child that their ideas count.
supplies: []
hazards: [W-space]
steps:
  - Set off marching with your child behind you. Name each move out loud as you start it.
  - Change every ten steps or so. Try tiny fast steps, giant strides, hands on head and a bottom wiggle.
  - Take a winding route around a table or tree, with one sudden stop.
  - Call a turnaround, so your child is in front. Copy everything they do, even a nose scratch.
  - Swap a few more times, then lead the line into a spiral and sit down.
say:
  - Knees up like me!
  - You lead. I'm right behind you.
easier: Walk backward so they can see your face, and keep each move going longer.
harder: Do two things at once, such as galloping while patting your head.
olderChild: Take a turn in front and sneak in one tiny move to see who spots it.
keywords: [follow my leader, copycat, marching, party games]
