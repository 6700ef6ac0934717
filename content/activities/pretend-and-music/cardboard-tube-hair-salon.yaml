id: cardboard-tube-hair-salon
title: Cardboard Tube Hair Salon
emoji: 💇
summary: Give real haircuts to cardboard customers with wild paper hair.
description: At last, hair that your child is allowed to cut. Each customer has a big event and a style in mind. If it goes too short, a fresh sheet of paper grows it back.
ageMin: 4
ageMax: 7
durationMin: 25
setupMin: 5
difficulty: medium
setting: indoor
playersMin: 2
playersMax: 3
mess: medium
adult: joins
moments: []
skills: [Imagination, Hand control]
benefits:
  - Chatting with each customer gives a plain tube a life story.
  - Trimming one strand at a time builds scissor control.
supplies:
  - materialId: cardboard-tubes
    label: 3 short cardboard tubes
  - materialId: paper
    label: 6 sheets of paper
    alternatives: [newspaper]
  - materialId: scissors
    label: Blunt children's scissors
  - materialId: crayons
    label: Crayons
    alternatives: [markers]
hazards: []
safetyNote: Agree first that this salon cuts only paper hair.
steps:
  - Stack three sheets and cut a fringe halfway in from one long edge. Roll one inside each tube and bend the strips outward.
  - Have your child draw a face on each tube and line the customers up to wait.
  - Sit beside them and voice the first request, such as "Short on one side, please. I'm getting married on the moon."
  - Let them trim, fold zigzags and roll curls around a crayon. Give each customer a new voice and a new wish.
  - Admire each new look in a fashion parade, then sweep the salon floor together.
say:
  - Going anywhere nice this weekend?
  - It's very bold. I love it!
easier: Hold the customer steady while your child snips.
harder: Draw a chart of three styles first, and cut each one to match.
olderChild: null
keywords: [hairdresser, barber, scissor skills, toilet rolls, haircut]
