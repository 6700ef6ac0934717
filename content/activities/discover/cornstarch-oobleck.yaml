id: cornstarch-oobleck
title: Cornstarch Oobleck
emoji: 🧪
summary: Mix a goop that turns hard when you squeeze and runny when you stop.
description: Knock on oobleck and it feels like a wall. Rest a finger on it and you sink. This two-part gloop puzzles adults as much as children, and it dries to a dust that wipes up.
ageMin: 2
ageMax: 7
durationMin: 20
setupMin: 4
difficulty: easy
setting: either
playersMin: 2
playersMax: 4
mess: high
adult: joins
moments: []
skills: [Experimenting, Using the senses]
benefits:
  - Fast pokes and slow pokes get opposite results, which invites more tests.
  - Fingers feel a solid lump melt away in seconds.
supplies:
  - materialId: cornstarch
    label: 2 cups (250 g) of cornstarch
  - materialId: water
    label: About 1 cup (240 ml) of water
  - materialId: tray
    label: A tray with a rim
    alternatives: [plastic-bowls]
  - materialId: toy-animals
    label: A big plastic animal
    optional: true
hazards: []
steps:
  - Mix the cornstarch with two-thirds of the water yourself. Add more by drops, until it flows slowly but feels hard when tapped.
  - Invite your child to knock on it fast, then rest one finger there and let it sink.
  - Show how to squeeze a handful into a ball. Open your fist and watch it drip away.
  - Let them dig, dribble and get stuck. If you have a toy animal, stand it in the swamp for a rescue.
  - Scrape it all into the trash when you finish, because it clogs drains. Rinse hands last.
say:
  - Knock, knock. It's hard!
  - Oh no, my ball is melting.
easier: Dribble a little over the back of their hand before they dig in.
harder: Pass a ball of it back and forth, rolling fast so that it never melts.
olderChild: null
keywords: [cornflour gloop, goop, messy play, sensory, science, tuff tray]
