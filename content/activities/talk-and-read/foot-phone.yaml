id: foot-phone
title: Foot Phone
emoji: 📞
summary: Your child's foot is ringing, so you had better answer it.
description: You hold a small foot to your ear and have a very serious chat. Then it turns out the call is for them.
ageMin: 1
ageMax: 4
durationMin: 5
setupMin: 0
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 3
mess: low
adult: leads
moments: [lying-down]
skills: [Talking and listening, Imagination]
benefits:
  - Every call rehearses hello, a reply and goodbye.
  - A foot that is also a phone is a first pretend joke.
supplies: []
hazards: []
safetyNote: Play on the floor. Hold the foot loosely, a little way from your face, in case of happy kicks.
steps:
  - Lie down near your child's feet. Say "Ring, ring!" and look around for the noise.
  - Cup one heel in your hand and lean your ear toward it. "Hello? Oh, it's the dog! Yes, they're right here."
  - Hold your hand to your child's ear and say it's for them. Wait for any hello, then woof a reply.
  - Say bye-bye and hang up by pressing the big toe. Answer the other foot, and stop when the callers run out.
say:
  - Ring, ring! Hello?
  - It's for you!
easier: Keep each call to just hello and bye-bye, with a wave.
harder: Let your child dial on your toes and invite someone to dinner.
olderChild: Be the caller. Do the ringing, put on a funny voice, and ask to speak to the little one.
keywords:
  [pretend phone call, hello goodbye, giggles, diaper change, first words]
