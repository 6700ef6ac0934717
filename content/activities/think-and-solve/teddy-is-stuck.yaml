id: teddy-is-stuck
title: Teddy Is Stuck!
emoji: 🆘
summary: Find a tool that can reach the teddy stranded in a blanket swamp.
description: Nobody may step in the swamp, and arms are too short. Your child tests a few tools and may surprise you with a rescue you never thought of.
ageMin: 3
ageMax: 5
durationMin: 10
setupMin: 2
difficulty: medium
setting: indoor
playersMin: 2
playersMax: 3
mess: low
adult: joins
moments: []
skills: [Problem solving, Imagination]
benefits:
  - Dropping a tool that fails and picking another is flexible thinking.
  - Caring about a pretend emergency keeps your child trying longer.
supplies:
  - materialId: blanket
    label: A big blanket, folded in half
  - materialId: stuffed-animals
    label: A light teddy
  - materialId: wooden-spoon
    label: A long wooden spoon
  - materialId: socks
    label: A sock
hazards: [W-space]
steps:
  - Spread the blanket and sit the teddy on it, just past your child's longest reach. Touch the edge and make a sticky, squelching noise.
  - Kneel beside the swamp with your child, and lay out the sock and the spoon. Let them try a bare arm first.
  - Wait while they poke, drag and flap. Speak as Teddy, and report what each try does.
  - Count every idea that works, even pushing Teddy out the far side or hauling in the whole swamp.
  - Let Teddy tumble back in for a different rescue, then wipe off the pretend goo.
say:
  - Ooh, that nearly reached me!
  - The sock is too floppy.
  - What else could we try?
easier: Strand the teddy near the edge and offer only the spoon.
harder: Unfold the swamp to full size, so the spoon is no longer enough.
olderChild: Wait for the little one's rescue, then invent two more ways that nobody has used.
keywords: [rescue, tools, teddy bear, stem, swamp]
