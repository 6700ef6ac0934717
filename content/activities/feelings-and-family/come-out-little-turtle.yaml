id: come-out-little-turtle
title: Come Out, Little Turtle
emoji: 🐢
summary: Curl up as a sad turtle and let your child find out what cheers you up.
description: You are tucked in your shell, and each kind act brings out one arm or leg. Your child tries pats, songs and jokes to see what works. Then they get to be coaxed out.
ageMin: 2
ageMax: 5
durationMin: 5
setupMin: 0
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 4
mess: low
adult: joins
moments: [lying-down]
skills: [Feelings and calming, Playing together]
benefits:
  - Your child collects ways to comfort a person who is down.
  - Swapping roles lets them both give care and ask for it.
supplies: []
hazards: []
safetyNote: Keep the sadness light and peek at your child throughout. Pop out smiling if they look truly worried.
steps:
  - Lie on your side on the floor and curl up small. Say in a funny, slow voice that Turtle has lost a pet snail.
  - Hint to your child that a pat might help. When it comes, slide out one foot and wiggle it.
  - Wait for more ideas, or hint at a song, a kiss or a silly dance. Bring out one more limb for each.
  - Poke your head out last, and tell them which kindness helped most.
  - Let them curl up next. Ask what this turtle likes, and do it until they are all the way out.
say:
  - Turtle feels a bit sad.
  - Ooh, that helped. Here comes a leg!
easier: Come all the way out for a single pat.
harder: Be a scared or grumpy turtle, who needs something different, like quiet company.
olderChild: Be the turtle expert, and whisper cheering-up ideas for the little one to try.
keywords: [empathy, cheering up, sadness, comforting, kindness]
exceptions:
  - word: shell
    reason: The turtle's shell is the adult's curled-up body.
