id: two-page-flip-book
title: Two-Page Flip Book
emoji: 🎞️
summary: Draw two nearly matching pictures and flap them into a cartoon.
description: It takes just two drawings to make a bird fly or a face poke out its tongue. Once it moves, your child will want to animate everything.
ageMin: 6
ageMax: 7
durationMin: 10
setupMin: 1
difficulty: medium
setting: either
playersMin: 1
playersMax: 4
mess: low
adult: nearby
moments: [waiting]
skills: [Drawing and creating, Hand control]
benefits:
  - Your child works out what must change for a drawing to move.
  - Tracing a faint line steadies the pencil.
supplies:
  - materialId: paper
    label: A sheet of thin paper, torn the long way into 3 strips
  - materialId: pencil
    label: A pencil
hazards: []
safetyNote: Keep the pencil flat on the table as it slides, with the point away from the other hand.
steps:
  - Have your child fold a strip so its ends meet, and lay it down with the fold at the top.
  - Tell them to open it and draw a dark, simple bird low on the bottom page, wings up.
  - Have them close it and trace the body that shows through. This time, the wings point down.
  - Lay the pencil across the bottom of the top page. Have them roll just that page tightly around it, up to the fold.
  - Have them hold the fold and slide the pencil quickly down and up. The curl unrolls, and the bird flaps!
  - Use the other strips for a bouncing ball and a chomping shark, then watch all three cartoons.
say:
  - It's really moving!
  - What will change in the second picture?
easier: Draw a face with its mouth shut, then open, and flap the page by hand.
harder: Make two things move at once, like a kicking leg and a flying ball.
olderChild: null
keywords: [flipbook, flick book, animation, cartoon, drawing]
