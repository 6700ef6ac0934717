id: spaghetti-body
title: Spaghetti Body
emoji: 🍝
summary: Go stiff like a dry noodle, then soften bit by bit until you are floppy.
description: It is hard to relax on request, but easy to be a noodle. Your child tightens up, then lets go from the toes upward. You check each part with a gentle wobble.
ageMin: 3
ageMax: 7
durationMin: 5
setupMin: 0
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 4
mess: low
adult: leads
moments: [bedtime, lying-down]
skills: [Feelings and calming, Focus and self-control]
benefits:
  - Feeling tight and then loose shows your child how to let tension go.
  - Softening the legs while the arms stay stiff takes careful attention.
supplies: []
hazards: []
safetyNote: Keep each squeeze to about five seconds, and keep breathing all the way through.
steps:
  - Lie down next to your child. Have them go straight and stiff all over, like spaghetti fresh from the package.
  - Make a soft bubbling sound and say that their legs are cooked. Rock one knee with your hand to test it.
  - Move up to the tummy, arms and face. Each part squeezes tight once more, then goes soft.
  - Let them test you. Keep one finger crunchy for them to find.
  - Pour on pretend sauce with one long stroke, and lie limp together for three breaths.
say:
  - This elbow needs another minute.
  - Even your eyebrows are floppy.
easier: Use just the hands, with tight fists and then dangly fingers.
harder: Keep one whole side stiff while the other goes limp.
olderChild: null
keywords: [muscle relaxation, body scan, mindfulness, calm down, sleep]
exceptions:
  - word: spaghetti
    reason: The child pretends to be the spaghetti, and no food is used.
