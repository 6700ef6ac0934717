id: teddy-tea-party
title: Teddy Tea Party
emoji: ☕
summary: Serve invisible tea to toys with terrible table manners.
description: One guest slurps, one hiccups and one falls asleep in the cup. Your child does the serving while you supply the voices. They soon know just who to give seconds to.
ageMin: 1
ageMax: 4
durationMin: 10
setupMin: 2
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 4
mess: low
adult: joins
moments: [lying-down]
skills: [Imagination, Playing together]
benefits:
  - Sipping from an empty cup is often a child's very first pretending.
  - Offering a drink to each guest practices thinking of others.
supplies:
  - materialId: stuffed-animals
    label: 3 stuffed animals or dolls
  - materialId: plastic-cups
    label: 3 empty plastic cups
  - materialId: measuring-cup
    label: A plastic measuring cup for a teapot
    optional: true
hazards: []
steps:
  - Lie on your side on the floor with the guests in reach. Pour invisible tea, sip and say "ahh."
  - Hand your child a cup. Make a loud sipping sound whenever it gets near any mouth.
  - Bring each guest to the cup, and give it one habit. Keep the same slurp, hiccup or snore every time.
  - Ask for refills until the pot runs dry, then have each guest kiss the host goodbye.
say:
  - Tea, please!
  - Hic! Pardon me.
  - Some for Bear?
easier: Pass one cup back and forth between just the two of you.
harder: Have each guest order something different for your child to remember.
olderChild: Arrive as a very grand guest who is shocked by every slurp, then lets out the biggest one.
keywords: [tea party, teddy bears, dolls, role play, tea set]
