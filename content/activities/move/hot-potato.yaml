id: hot-potato
title: Hot Potato
emoji: 🥔
summary: Pass a sock ball as fast as you can before the humming stops.
description: The potato is far too hot to hold, so it flies from hand to hand. Nobody is ever out. Whoever gets stuck with it runs a lap to cool off.
ageMin: 3
ageMax: 7
durationMin: 10
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 8
mess: low
adult: leads
moments: [energy]
skills: [Throwing and catching, Playing together]
benefits:
  - Taking and passing in one motion makes for quick, ready hands.
  - Getting caught becomes something to laugh about together.
supplies:
  - materialId: socks
    label: A thick pair of socks, balled up
    alternatives: [soft-ball]
hazards: [W-space]
steps:
  - Sit facing each other, or in a ring. Juggle the ball from palm to palm and yelp that it is scorching.
  - Hum any tune and hand the potato to your child. Pass it back and forth as fast as you can.
  - Stop humming suddenly, sometimes after three seconds and sometimes after twenty. Whoever has it runs a lap, flapping their fingers.
  - Move apart and lob it into each other's laps. Let your child do the humming now.
  - Declare the potato cool at last, and pretend to mash it.
say:
  - Ooh, ow, too hot!
  - Quick, get rid of it!
easier: Sit knee to knee and hum a slow tune.
harder: Stand three steps apart and clap once before every catch.
olderChild: null
keywords: [pass the ball, circle games, party games, quick game]
exceptions:
  - word: potato
    reason: The potato is a ball of socks.
