id: pasta-threading
title: Pasta Threading
emoji: 🐍
summary: Thread pasta tubes onto string to make a rattly pet snake.
description: Every piece that slides down makes the snake longer. When it is done, it slithers and clicks across the table behind your child's hand.
ageMin: 3
ageMax: 5
durationMin: 10
setupMin: 2
difficulty: medium
setting: indoor
playersMin: 2
playersMax: 4
mess: low
adult: joins
moments: []
skills: [Hand control, Focus and self-control]
benefits:
  - Aiming for a small hole gets eyes and fingers working as a team.
  - Watching the snake grow rewards keeping at it.
supplies:
  - materialId: dry-pasta
    label: 14 dry pasta tubes each, such as rigatoni, or short pieces of paper straw
    alternatives: [paper-straws]
  - materialId: string
    label: 2 pieces of string each, 60 cm (2 feet) long
  - materialId: tape
    label: A little masking tape
hazards: []
steps:
  - Tie one tube to the end of a string as a tail. Wrap the other end in tape to make a stiff, finger-long tip.
  - Sit down together and show your child how to poke the tip through a tube, catch it, and pull.
  - Let them thread five more. Hiss happily each time a piece slides down to the tail.
  - Tie off the last tube as the head, with the taped tip poking out for a tongue.
  - Make it a friend with the second string. Slither both around the table, then put them to bed out of reach.
say:
  - In it goes, and out it peeks.
  - What is your snake called?
easier: Hold each tube still while your child pushes the tip through.
harder: Try threading three pieces with eyes closed.
olderChild: Thread a snake of your own using your other hand, and bring it to meet the little one's.
keywords: [lacing, stringing, fine motor, macaroni craft, snakes]
