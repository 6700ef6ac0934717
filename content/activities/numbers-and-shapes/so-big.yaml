id: so-big
title: So Big!
emoji: 🐘
summary: Make big things sound enormous and small things sound tiny.
description: An elephant gets a long, deep voice, and an ant gets a squeak. Biggest of all is your child. This old baby game works by sound alone, so it travels well.
ageMin: 1
ageMax: 3
durationMin: 5
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 4
mess: low
adult: leads
moments: [car, waiting]
skills: [Shapes and measuring, Talking and listening]
benefits:
  - Hearing size in your voice makes big and small easy to tell apart.
  - Answering a familiar question with a squeal is early conversation.
supplies: []
hazards: [W-car]
steps:
  - Ask how big your child is, using their name. Answer "Sooo big" in a slow, climbing voice, with your arms up if there is room.
  - Ask about their little toe next. Squeak "So small" as quickly and lightly as you can.
  - Go back and forth between huge and tiny things, like a bus and an ant. Leave a gap for them to join in.
  - End with your child again, and stretch the answer for one whole breath.
say:
  - How big are you?
  - Sooo big!
  - So small.
easier: Ask only about your child, in the same voice every time.
harder: Name a whale or a ladybug and let your child choose the voice.
olderChild: Think of something even bigger each round, and say it in your deepest giant voice.
keywords: [how big is baby, big and small, opposites, baby games]
