id: pop-goes-the-weasel
title: Pop Goes the Weasel
emoji: 🎁
summary: Wind up your own jack-in-the-box, who springs open on the word pop.
description: Your child crouches in an invisible box while you turn the handle. The song runs only as fast as you wind. Staying curled up through a very slow line is the best part.
ageMin: 2
ageMax: 4
durationMin: 5
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 4
mess: low
adult: leads
moments: [energy]
skills: [Rhythm and dance, Focus and self-control]
benefits:
  - Springing up on one exact note builds musical timing.
  - Holding a crouch until the right word is playful practice at waiting.
supplies: []
hazards: [W-space]
safetyNote: Stay an arm's length to the side, so a rising head cannot hit your chin.
steps:
  - Squat, then shoot up with a "pop" to show how it goes. Have your child crouch small while you kneel nearby.
  - Turn a pretend handle and sing, "All around the cobbler's bench, the monkey chased the weasel. The monkey thought it was all in fun."
  - Hold still for a breath, then sing "Pop goes the weasel!" Up they spring, and you are astonished every time.
  - Wind quickly for one round and creakily for the next. Let them wind you up for the last turn.
say:
  - Not yet, not yet...
  - I had no idea you were in there!
easier: Crouch and rise along with your child, with no pause before the pop.
harder: Hum with no words, so they must know the moment from the tune.
olderChild: Crouch in your own box, two steps away, and pop out as a different animal each time.
keywords: [jack in the box, nursery rhyme, action song, monkeys]
