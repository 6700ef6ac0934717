id: sleeping-lions
title: Sleeping Lions
emoji: 🦁
summary: Lie as still as a dozing lion, whatever strolls past.
description: This party favorite turns doing nothing into a challenge. You lie down too, murmuring about all the tempting animals nearby, and watch for a twitch.
ageMin: 3
ageMax: 6
durationMin: 5
setupMin: 0
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 10
mess: low
adult: leads
moments: [lying-down, bedtime]
skills: [Focus and self-control, Feelings and calming]
benefits:
  - Feeling a wiggle coming and letting it pass builds control.
  - A few still minutes let a busy body slow down.
supplies: []
hazards: []
safetyNote: Lie away from doors and walkways, so no lion gets stepped on.
steps:
  - Have one last roar and a stretch together, then flop on the carpet. Lions may breathe and blink, and that is all.
  - Watch through one eye as you whisper what is going by. Start with a zebra on tiptoe, or a fly looking for a nose.
  - Give a soft growl when you spot a move. Say how many animals got past, and begin again.
  - Leave longer silences in each round. Wake your lion at the end by stroking their mane.
say:
  - Here comes a hippo in squeaky slippers.
  - Not even a whisker moved.
easier: Send just two animals past before everyone gets a wriggle.
harder: Go for ten animals, each more ridiculous than the last.
olderChild: Be the ranger who tiptoes among the lions, whispering jokes but never touching.
keywords: [dead fish, quiet games, party games, wind down, safari]
