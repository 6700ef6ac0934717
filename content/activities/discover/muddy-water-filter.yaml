id: muddy-water-filter
title: Muddy Water Filter
emoji: 🚰
summary: Stir up the filthiest water you can, then invent a way to clean it.
description: First your child gets to make a swamp. Then they have to undo it, using fingers, patience and a paper filter. Lining up the cups shows how far the water has come.
ageMin: 5
ageMax: 7
durationMin: 30
setupMin: 4
difficulty: hard
setting: outdoor
playersMin: 2
playersMax: 4
mess: high
adult: joins
moments: []
skills: [Experimenting, Noticing nature, Problem solving]
benefits:
  - Keeping a dirty sample lets your child judge each method against it.
  - The settling layers show that soil is grit, clay and old plants.
  - A clogged filter is a real snag to think around.
supplies:
  - materialId: soil
    label: 2 handfuls of soil
  - materialId: water
    label: About 4 cups (1 liter) of water
  - materialId: plastic-cups
    label: 5 plastic cups, clear if possible
  - materialId: paper-towels
    label: 6 paper towels
hazards: [W-sun]
safetyNote: Filtered water still holds germs, even when it looks clear. Nobody drinks it.
steps:
  - Let your child stir soil and water into two cups of swamp, using their fingers. Set one aside to compare later.
  - Ask how they could get the dirt back out. Try their ideas first, even scooping by hand.
  - Push a paper towel partway into an empty cup and grip it around the rim. Have them pour in a little swamp.
  - Watch the drips, then open the paper and poke what it caught.
  - Leave the rest to stand for ten minutes while they design a thicker filter. Pour only the top of the settled water through it.
  - Run the best batch through fresh paper once more. Line up the cups from filthy to clearest, and count pale brown as a triumph.
  - Give all the water to a plant and scrub your hands.
say:
  - The heavy bits sank all by themselves.
  - Why do you think the drips slowed down?
easier: Hold the filter yourself and stop after the first pour.
harder: Get the water clear enough to count fingers through, using only three paper towels.
olderChild: null
keywords: [water filter, mud, science, stem, messy play, backyard]
