id: playdough-feeling-faces
title: Playdough Feeling Faces
emoji: 😮
summary: Build a face on a plate, then bend its mouth and eyebrows to change its mood.
description: Flip the smile over and the whole face is heartbroken. Tilt two eyebrows and it is furious. You call out the news from across the kitchen, and your child makes the face react.
ageMin: 4
ageMax: 6
durationMin: 15
setupMin: 1
difficulty: easy
setting: indoor
playersMin: 1
playersMax: 3
mess: medium
adult: nearby
moments: [cooking]
skills: [Feelings and calming, Hand control]
benefits:
  - Moving one part at a time shows where feelings appear on a face.
  - Rolling thin eyebrows and round eyes works the fingertips.
supplies:
  - materialId: playdough
    label: A fist-sized lump of store-bought playdough (wheat-free if needed)
  - materialId: paper-plates
    label: A paper plate or sheet of paper for the head
    alternatives: [paper]
hazards: [W-kitchen]
safetyNote: Keep the playdough on the table, out of a toddler's reach, and pack it up before food arrives.
steps:
  - Settle your child at the table to roll two eyes, a nose, a long mouth and two short eyebrows.
  - Have them lay out a face, add hair, and tell you this person's name.
  - Call out some news as you cook, like "Bob is getting a puppy!" They make that face themselves, then shape Bob's to match.
  - Send more news every few minutes. His tower fell down, someone took his turn, or there is a hippo at the door.
  - Let them build a mood of their own and come up with the reason. Visit to guess it when your hands are free.
  - Ask them to leave him feeling peaceful before they roll him back into a ball.
say:
  - Those eyebrows mean business.
  - What would help him feel better?
easier: Change only the mouth, between happy, sad and surprised.
harder: Show two feelings at once, like excited and a bit nervous.
olderChild: Make the face of a friend who hears the same news and feels just the opposite, then explain why.
keywords: [play-doh, play dough, emotions, funny faces, independent play]
