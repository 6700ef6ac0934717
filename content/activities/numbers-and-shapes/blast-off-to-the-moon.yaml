id: blast-off-to-the-moon
title: Blast Off to the Moon
emoji: 🌙
summary: Count down from three and fly your little astronaut to a blanket moon.
description: Your lap is the launch pad, and the moon is right beside it. The same countdown comes before every flight. Soon your child starts to wriggle with excitement at two.
ageMin: 1
ageMax: 2
durationMin: 5
setupMin: 1
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 3
mess: low
adult: leads
moments: []
skills: [Counting, Balance]
benefits:
  - Hearing three numbers before each lift shows that they come in a set order.
  - Crawling over lumpy ground keeps the body adjusting.
supplies:
  - materialId: blanket
    label: A blanket or big towel for the moon
    alternatives: [towel]
hazards: [W-space]
safetyNote: Stay seated and keep both hands under your child's armpits for the whole flight. Fly slowly and low.
steps:
  - Sit on a carpet with your child on your lap. Spread the moon beside you and rumple it into low craters.
  - Hold them around the chest and count "three, two, one." Rumble with your voice, then raise them smoothly until you are nose to nose.
  - Glide them sideways and land them on the moon, sitting up. Let them pat the craters flat.
  - Beep from Earth until they crawl back for another launch. End the last mission with a welcome-home cuddle.
say:
  - Three, two, one...
  - Blast off!
  - Hello, moon!
easier: Keep your child hugged to your chest, and lean over so they can touch the moon.
harder: Stop after "two," and wait for any try at "one" before you launch.
olderChild: Be Mission Control. Show the countdown on your fingers, then greet the little one in your best alien voice.
keywords: [space, rocket, astronaut, countdown, lap game, baby games]
