id: chain-reaction-machine
title: Chain Reaction Machine
emoji: ⚙️
summary: Build a contraption where one small push ends in a great clang.
description: A car rolls, a row of books topples and a spoon clatters off a pot. It will fail many times first, which is why the run that works gets such a cheer.
ageMin: 5
ageMax: 7
durationMin: 65
setupMin: 5
long: project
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
    label: About 15 stiff books, some small and light
  - materialId: toy-vehicles
    label: A big toy car that rolls freely
    alternatives: [soft-ball]
  - materialId: pots
    label: A low metal pot
  - materialId: spoons
    label: A metal spoon
hazards: [W-space]
steps:
  - Build the ending first, on a hard floor. Have your child rest the spoon on the upturned pot, with its handle poking out.
  - Stand a tall book where it will fall on that handle and tip the spoon off. Test until it clangs.
  - Add a row of standing books leading up to it, half a book's height apart. Put the lightest at the start.
  - Take a break, leaving two books out of the row so an accident cannot topple it all.
  - Lean the largest book on a stack to make a ramp. Adjust it until the car can knock over one light book.
  - Aim the ramp at the row, fill the gap and let go. Wherever it stops, ask your child what to change.
  - Invent one more link or a bend once it works. Name the machine and give it a grand final run.
say:
  - It got as far as the fourth book.
  - What's one thing we could change?
easier: Skip the ramp, and start five books with a finger.
harder: Split the row into two branches that both have to fall.
olderChild: null
keywords: [rube goldberg, domino run, stem, engineering, rainy day, inventions]
