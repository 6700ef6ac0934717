id: secret-kindness-missions
title: Secret Kindness Missions
emoji: 🕶️
summary: Send your agent to do good deeds without getting caught.
description: Helping is far more thrilling when it is top secret. Your child sneaks off, does something kind and reports back. You are both the spy chief and the baffled person who finds it.
ageMin: 4
ageMax: 7
durationMin: 10
setupMin: 0
difficulty: medium
setting: indoor
playersMin: 2
playersMax: 4
mess: low
adult: joins
moments: [cooking]
skills: [Helping and self-care, Feelings and calming]
benefits:
  - Looking for missions trains your child to see what needs doing.
  - Watching your delight shows how a small act can lift a mood.
supplies: []
hazards: [W-kitchen]
safetyNote: Agents stay in your view with both feet on the floor. They touch nothing sharp or heavy, and no cleaning products.
steps:
  - Give your child an agent name in a low voice. Agree on a signal for mission complete, like two coughs.
  - Whisper a job within your view, such as straightening the things by the door. Get very busy with your own work.
  - Wait for the signal, then look up and discover the deed. Wonder loudly who could have done it, and suspect a passing elf.
  - Issue two more, like clearing one patch of floor or making a seat cozy for someone.
  - Let them dream up the final mission alone. Guess what it was from where you stand, then salute your agent.
say:
  - Agent Otter, I have a job for you.
  - Who did this? It has made my day.
easier: Name one exact thing to move and where to put it.
harder: Have them plan a deed for each person at home, based on what that person likes.
olderChild: null
keywords: [acts of kindness, good deeds, spies, secret agent, helping]
