id: twinkle-twinkle-little-star
title: Twinkle, Twinkle, Little Star
emoji: ⭐
summary: Sing a hand star up into the sky, then let it drift down to be caught.
description: Your hand opens and shuts to make the star twinkle. It rises out of reach as the lullaby goes on. On the last line it floats down, right into your child's hands.
ageMin: 1
ageMax: 3
durationMin: 5
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 3
mess: low
adult: leads
moments: [bedtime, waiting]
skills: [Singing, Hand control]
benefits:
  - A hand that rises and falls helps your child follow the song.
  - Copying the twinkle stretches all five fingers at once.
supplies: []
hazards: []
safetyNote: Keep one arm around your child, who may lunge for the star. At a table, move drinks out of reach first.
steps:
  - Cuddle your child on your lap. Open and shut one hand to "Twinkle, twinkle, little star, how I wonder what you are."
  - Raise it slowly for "Up above the world so high, like a diamond in the sky."
  - Sing the opening words again as the star sinks. Save the final "are" until your child catches it.
  - Invite their hand to twinkle beside yours next time. Hum a last verse, and let both stars fade into sleepy fists.
say:
  - Up so high.
  - You caught it!
easier: Twinkle close to your child's hand, and land there without waiting for a catch.
harder: Show them how to join thumbs and pointer fingers into the diamond.
olderChild: Be a cloud with your two hands, and drift across the star until the little one waves you away.
keywords: [lullaby, nursery rhyme, stars, action song, baby songs, night]
