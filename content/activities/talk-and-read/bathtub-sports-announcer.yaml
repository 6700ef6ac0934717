id: bathtub-sports-announcer
title: Bathtub Sports Announcer
emoji: 🎙️
summary: Call the action as toys compete in a grand splashing contest.
description: A duck drops off the side, and the crowd goes wild. Your child introduces each athlete, describes the slow-motion replay and gets the big interview.
ageMin: 4
ageMax: 7
durationMin: 10
setupMin: 2
difficulty: medium
setting: indoor
playersMin: 2
playersMax: 3
mess: medium
adult: joins
moments: [bath]
skills: [Talking and listening, Imagination]
benefits:
  - Describing a stunt calls for lively words like twirl, plunge and flop.
  - Every toy gains a name, a past and a personality.
supplies:
  - materialId: bath
    label: A shallow, warm bath
  - materialId: toys
    label: 3 light, plain plastic bath toys
hazards: []
safetyNote: Only the toys do stunts. The announcer stays sitting down.
steps:
  - Line the toys along the rim. Announce into your fist, "Here comes Daring Duck, all the way from Peru!"
  - Let your seated child flip the toy in while you describe every spin.
  - Pass over the microphone. Now you work the next toy, and your child tells the crowd what it does.
  - Show a slow-motion replay with a surprise wobble, so there is time to describe it all.
  - Have your child interview the dripping athlete. Answer in its voice.
  - Give the third toy its turn, then let the announcer name the champion and say why.
say:
  - A double twist and a belly flop!
  - Tell the people at home, what just happened?
easier: Start each sentence and let your child shout the last word.
harder: Have your child describe a three-part stunt first, then make the toy do exactly that.
olderChild: null
keywords: [bathtub, commentator, bath toys, interview, sports]
