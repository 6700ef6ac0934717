id: toy-in-a-sock
title: Toy in a Sock
emoji: 🎁
summary: Stuff toys into big socks and let your child work out how to free them.
description: An old toy is exciting again once it is a mystery lump. Shaking, squeezing and digging all get a try, and each sock is a small present to open.
ageMin: 1
ageMax: 2
durationMin: 5
setupMin: 2
difficulty: easy
setting: indoor
playersMin: 1
playersMax: 2
mess: low
adult: nearby
moments: [cooking]
skills: [Problem solving, Hand control]
benefits:
  - When a shake does not work, your child has to think of something else.
  - One hand learns to hold the sock while the other digs.
supplies:
  - materialId: socks
    label: 4 roomy adult ankle socks
  - materialId: toys
    label: 4 light, smooth, chunky toys
    alternatives: [blocks]
hazards: [W-kitchen]
steps:
  - Slip a toy into each sock while your child watches. Leave two poking out and push two just out of sight.
  - Settle them on the floor where you can see them. Hand over an easy one first.
  - Let them wrestle with it for a good while. If they get frustrated, roll the cuff back a little and return it.
  - Greet each toy by name as it appears, until all four are free.
say:
  - What's in there?
  - Tug, tug.
  - Hello, truck!
easier: Put the sock over just one end of the toy, like a hat.
harder: Push the toy right to the toe, then put that sock inside another.
olderChild: Wrap the toys up again as fast as they come out, making each package a little trickier.
keywords: [unwrapping, presents, independent play, baby games]
