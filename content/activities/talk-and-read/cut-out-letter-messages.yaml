id: cut-out-letter-messages
title: Cut-Out Letter Messages
emoji: 🕵️
summary: Snip letters from junk mail to build a note in disguise.
description: A secret agent never uses their own handwriting. Your child hunts down each letter, glues up a mystery message and plants it for someone to find.
ageMin: 5
ageMax: 7
durationMin: 35
setupMin: 2
difficulty: medium
setting: indoor
playersMin: 2
playersMax: 4
mess: medium
adult: joins
moments: []
skills: [Sounds and letters, Hand control]
benefits:
  - Laying out loose letters shows why order and spaces matter.
  - Snipping around each one is careful scissor work.
supplies:
  - materialId: newspaper
    label: A pile of junk mail or magazines with big headlines
  - materialId: scissors
    label: Blunt children's scissors
  - materialId: glue
    label: Children's glue
  - materialId: paper
    label: 3 sheets of paper
hazards: [W-hunt]
steps:
  - Think up a short, silly message together, such as "I have your hat."
  - Print it in big capitals, saying each sound, so your child knows which letters to look for.
  - Search the headlines and cut a rough square around each find. An upside-down M can stand in for W.
  - Line the letters up, with two fingers of space between words. Read it through before gluing.
  - Make a second note with the demand, like "Pay 3 hugs."
  - Shut your eyes while the agent plants both. Find them, act baffled, and pay up.
say:
  - We still need a T. Keep looking, agent.
  - Who could have sent this?
easier: Build a single word, like "BOO."
harder: Let your child make the whole message in secret.
olderChild: null
keywords: [spy note, magazine letters, spelling, alphabet collage, letter hunt]
