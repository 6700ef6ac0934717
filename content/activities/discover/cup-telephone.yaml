id: cup-telephone
title: Cup Telephone
emoji: ☎️
summary: Send a whisper across the room along a tight string.
description: Two cups and some string really do carry a voice. It sounds as if the speaker is inside your ear. Once the line works, your child finds out how to break it.
ageMin: 4
ageMax: 7
durationMin: 15
setupMin: 4
difficulty: medium
setting: either
playersMin: 2
playersMax: 3
mess: low
adult: joins
moments: []
skills: [Experimenting, Talking and listening]
benefits:
  - Pinching the line proves that sound is a wobble traveling along it.
  - With one cup each, callers have to take turns to speak.
supplies:
  - materialId: plastic-cups
    label: 2 thin, disposable cups
  - materialId: string
    label: 4 m (13 feet) of thin string
  - materialId: scissors
    label: Pointed scissors, for you only
    adultOnly: true
hazards: []
safetyNote: Keep the line near the floor, and drop it if anyone walks by. Use quiet voices, since the cup is on an ear.
steps:
  - Poke a small hole in the base of each cup yourself, then put the scissors away.
  - Help your child push one end of the string up through each hole. Tie fat knots inside.
  - Lie on your tummies, far enough apart that the line is tight and touches nothing. Murmur an order into your cup.
  - Say "over" when your child has done it. Move your cup to your ear, and obey whatever comes back.
  - Test what stops a message. Let the line sag, then pinch it, then pull it tight and pluck it.
  - Send one last secret each and wind the string around the cups.
say:
  - Pat your head. Over.
  - The string buzzes when you talk.
easier: Send animal noises, which are simpler to make out than words.
harder: Find the quietest whisper that works with the phone but cannot be heard without it.
olderChild: null
keywords: [string telephone, tin can phone, sound, science, walkie talkie]
