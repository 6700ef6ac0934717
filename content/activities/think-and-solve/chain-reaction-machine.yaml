id: chain-reaction-machine
title: Chain Reaction Machine
emoji: ⚙️
summary: Build a contraption where one small push ends in a great crash.
description: A ball rolls, a row of books topples and a tower of cups comes clattering down. It will fail many times first, which is why the run that works gets such a cheer.
ageMin: 5
ageMax: 7
durationMin: 45
setupMin: 5
difficulty: hard
setting: indoor
playersMin: 2
playersMax: 4
mess: medium
adult: joins
moments: []
skills: [Problem solving, Building, Experimenting]
benefits:
  - Finding the exact spot where it stopped turns a flop into a fixable problem.
  - Standing and spacing the parts takes a builder's care.
  - Changing one thing between runs shows what made the difference.
supplies:
  - materialId: picture-books
    label: About 15 light, stiff books, most able to stand up closed
  - materialId: soft-ball
    label: A ball with a little weight, such as a soccer ball
  - materialId: plastic-cups
    label: 6 plastic cups
hazards: [W-space]
steps:
  - Build the ending first, on a hard floor. Have your child stack the cups upside down in a pyramid.
  - Stand a tall book where it will fall on the cups. Let them tip it over to test, then rebuild.
  - Add a row of about eight standing books leading up to it, half a book's height apart. Put the lightest at the start.
  - Take two books out of the middle for now, so a bump cannot topple it all.
  - Lean the largest book on a stack of spares to make a ramp. Adjust it until the ball rolls down and topples one book.
  - Aim the ramp at the row, fill the gap and let the ball go. Wherever the chain stops, ask your child what to change.
  - Invent one more link or a bend once it works. Name the machine and give it one last grand run.
say:
  - It got as far as the fourth book.
  - What's one thing we could change?
easier: Skip the ramp, and start five books with a finger.
harder: Split the row into two branches that both have to fall.
olderChild: null
keywords: [rube goldberg, domino run, stem, engineering, rainy day, inventions]
