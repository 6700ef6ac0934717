id: sticker-surprise-pictures
title: Sticker Surprise Pictures
emoji: ⭐
summary: Scatter stickers on a page, connect them, and see what appears.
description: Your child makes their own dot-to-dot without knowing what it will be. Add an eye and some legs, and the odd shape comes alive.
ageMin: 3
ageMax: 6
durationMin: 10
setupMin: 1
difficulty: easy
setting: indoor
playersMin: 1
playersMax: 4
mess: low
adult: nearby
moments: []
skills: [Hand control, Drawing and creating]
benefits:
  - Peeling and placing takes a neat fingertip grip.
  - Drawing from one spot to the next gives each line a start and a stop.
supplies:
  - materialId: stickers
    label: About 20 small stickers
  - materialId: paper
    label: 3 sheets of paper
  - materialId: crayons
    label: A few crayons
    alternatives: [markers]
hazards: []
steps:
  - Have your child peel six stickers and press them far apart on a page.
  - Ask them to drive a crayon from sticker to sticker, ending back at the first.
  - Turn the page around together and decide what the shape could be. A shark, a rocket, a hat?
  - Let them add one more sticker for an eye or a light, and draw the missing parts.
  - Make two more surprises, then pick the funniest to show off.
say:
  - Your line found every single sticker.
  - That pointy part could be a nose.
easier: Bend the backing so that each sticker's edge pops up.
harder: Plan a secret shape in stickers for someone else to connect.
olderChild: Lay out stickers as the corners of a house, and see if the little one's lines reveal it.
keywords: [sticker play, dot stickers, dot to dot, connect the dots, quiet time]
