id: tummy-boat
title: Tummy Boat
emoji: 🛶
summary: Lie down and let your child ride the slow waves of your breathing.
description: You are the boat and your breath is the sea. Your child rises, sinks and feels the foghorn hum through your chest. It is as restful for you as it is for them.
ageMin: 1
ageMax: 3
durationMin: 5
setupMin: 0
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 3
mess: low
adult: leads
moments: [bedtime, lying-down]
skills: [Feelings and calming, Playing together]
benefits:
  - Your child borrows your slow rhythm to settle their own body.
  - A pat that starts your hum is a conversation without words.
supplies: []
hazards: []
safetyNote: Play on the floor and stay awake. Move a drowsy child to their own sleep space.
steps:
  - Lie back on the floor with your child on your chest, face turned to the side. Rest a hand on them.
  - Breathe in deeply so they rise, and sigh out so they sink. Make five slow waves.
  - Hum one long, low note as the foghorn. Sound it again whenever they pat you.
  - Let the waves get smaller and smaller. Whisper that the boat is home, and slide them ashore for a cuddle.
say:
  - Up we float.
  - Down we go.
easier: Sit on the floor against a wall, with your child's head on your shoulder.
harder: Have them listen for your heartbeat, the boat's engine, and tap along.
olderChild: Snuggle alongside as the tugboat, and answer each foghorn with a quiet hum of your own.
keywords: [cuddle, breathing, calm down, tired parent, wind down]
