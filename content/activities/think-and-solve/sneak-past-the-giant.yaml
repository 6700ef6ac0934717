id: sneak-past-the-giant
title: Sneak Past the Giant
emoji: 🤫
summary: Creep up and steal the giant's socks without making a sound.
description: You lie on the sofa guarding your treasure with your ears. It may be the quietest your child has been all day, and they will beg for another round.
ageMin: 3
ageMax: 7
durationMin: 10
setupMin: 1
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 5
mess: low
adult: joins
moments: [lying-down]
skills: [Focus and self-control, Balance]
benefits:
  - Going slowly when the prize is so close is self-control at full stretch.
  - Silent steps mean lingering on one foot at a time.
supplies:
  - materialId: socks
    label: 6 socks
    alternatives: [spoons]
hazards: [W-space]
safetyNote: Stay awake, and watch through your lashes.
steps:
  - Lie down with the socks around you and one on your chest. Give your child a camp across the room.
  - Start breathing like a sleeping giant. They tiptoe over, take one sock and carry it to camp.
  - Stir and point toward any sound you hear. They must freeze until you settle.
  - Send them back empty-handed if they move while you are pointing.
  - Wake when the last one has gone, and wail about your lost treasure.
say:
  - Fee, fi, fo... was that a creak?
  - Must have been a mouse.
easier: Be a very deep sleeper who only stirs at giggles.
harder: Tuck the final sock loosely under your hand.
olderChild: null
keywords:
  [giant's keys, sleeping dragon, quiet games, tired parent, sick day, ninja]
