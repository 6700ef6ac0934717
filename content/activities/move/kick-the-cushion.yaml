id: kick-the-cushion
title: Kick the Cushion
emoji: 🦶
summary: Your child lies back, kicks a cushion and sends you tumbling.
description: One small kick knocks a whole grown-up over. It suits children who cannot walk yet, and walkers who badly need something they are allowed to kick.
ageMin: 1
ageMax: 3
durationMin: 5
setupMin: 0
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 3
mess: low
adult: leads
moments: [energy]
skills: [Running and jumping, Playing together]
benefits:
  - Bending and driving both legs builds the spring for later jumps.
  - Making you fall over is a joke your child gets to tell.
supplies:
  - materialId: cushions
    label: A firm cushion
hazards: [W-space]
safetyNote: Hold the cushion down by their feet, never over their face.
steps:
  - Kneel at your child's feet as they lie face up on a carpet. Press the cushion lightly on their soles until their knees bend.
  - Wait for a push. As soon as it comes, rock backward with a loud groan.
  - Creep back and offer it higher, lower or off to one side. Make a drum sound for each kick.
  - Call for one giant kick with both feet, and fall flat on the floor.
say:
  - Kick!
  - Oof!
  - Strong legs!
easier: Tap their heels on the cushion yourself to show them the idea.
harder: Prop the cushion upright on the floor, and let them stand up to kick it over.
olderChild: Lie an arm's length away and see how many fast kicks you can land in your turn.
keywords: [kicking, pillow, roughhousing, floor play]
