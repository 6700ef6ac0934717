id: sink-or-float
title: Sink or Float
emoji: ⚓
summary: Guess whether each thing will bob or go under, then drop it in the bath.
description: A little metal spoon sinks while a big wooden one floats. Each plop settles a guess right away. Then comes the best part, which is making a floater sink.
ageMin: 2
ageMax: 6
durationMin: 10
setupMin: 2
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 3
mess: medium
adult: joins
moments: [bath]
skills: [Experimenting, Sorting and patterns]
benefits:
  - Guessing first and checking after is how every experiment works.
  - Gathering the sinkers and the floaters makes two clear groups.
supplies:
  - materialId: bath
    label: A shallow, warm bath
  - materialId: spoons
    label: 4 metal spoons
  - materialId: wooden-spoon
    label: A wooden spoon
  - materialId: plastic-bowls
    label: A small plastic bowl
  - materialId: toys
    label: 3 big waterproof toys with no batteries
    optional: true
hazards: []
steps:
  - Kneel by the bath with your test things while your child sits in it. Hand over one metal spoon to feel.
  - Point up for float or down for sink, and let them point too. Have them drop it in.
  - Test the wooden spoon, the bowl and any toys the same way. Guess wrong yourself now and then, and be amazed.
  - Challenge them to sink the floating bowl. They can load it with metal spoons, then handfuls of water.
  - Let them hand you the floaters. Fish out every sinker yourself before your child gets out.
say:
  - Will it stay up or go down?
  - Plop! Straight to the bottom.
easier: Skip the guessing, and call out up or down as each thing lands.
harder: Test whether the bowl holds its spoons better piled on one side or laid in the middle.
olderChild: Make your guess behind your back, and reveal it once the little one has let go.
keywords: [floating and sinking, science, bath time, water play, experiment]
