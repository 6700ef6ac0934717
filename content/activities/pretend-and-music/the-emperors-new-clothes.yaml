id: the-emperors-new-clothes
title: The Emperor's New Clothes
emoji: 👑
summary: Recline like royalty while your child fits you with an invisible outfit.
description: Your child is the royal tailor, and you are too proud to admit that you can't see a thing. You praise the lovely red hat. It turns out to be a green boot.
ageMin: 4
ageMax: 7
durationMin: 15
setupMin: 0
difficulty: medium
setting: indoor
playersMin: 2
playersMax: 4
mess: low
adult: joins
moments: [lying-down]
skills: [Imagination, Talking and listening]
benefits:
  - Sewing and carrying something that isn't there takes real acting.
  - Setting you straight calls for words about color, shape and feel.
supplies: []
hazards: []
safetyNote: The tailor works with empty hands and keeps both feet on the floor.
steps:
  - Lie back and order an outfit for the royal parade. Explain that your child's cloth is magic, and only clever people can see it.
  - Have the tailor cross the room, pretend to sew one piece and carry it back without saying what it is.
  - Bluff with all your might. Try "What a splendid yellow mitten!" and let them tell you what it really is.
  - Insist that you knew all along, and have them pat it into place. Find one fault to fix, such as an itch or a squeak.
  - Order four more pieces, each made of something stranger, like clouds or noodles.
  - Ask the tailor to model the outfit in the parade. Whisper at last that you never saw a thing.
say:
  - A boot! Yes, that's just what I meant.
  - Remind me what this part is made of?
  - Careful, you're standing on my sleeve.
easier: Order each piece by name, and adore whatever arrives.
harder: Have the tailor list every piece from memory, and catch you when you describe one wrong.
olderChild: null
keywords:
  [
    kings and queens,
    princess,
    fairy tale,
    fashion show,
    dressing up,
    tired parent,
  ]
