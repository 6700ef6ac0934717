id: sock-puppet-school
title: Sock Puppet School
emoji: 🧦
summary: Let your child teach a sock puppet who gets everything wrong.
description: It is the puppet's first day, and it doesn't even know how to say hello. Your child is the teacher. The puppet works very hard and always needs three tries.
ageMin: 3
ageMax: 6
durationMin: 10
setupMin: 1
difficulty: easy
setting: indoor
playersMin: 2
playersMax: 4
mess: low
adult: joins
moments: [lying-down]
skills: [Imagination, Talking and listening]
benefits:
  - Playing teacher lets a child try out being the one who knows.
  - Explaining a thing three ways stretches their words.
supplies:
  - materialId: socks
    label: A big sock for each player
hazards: []
safetyNote: Check inside the socks for loose threads that could wind around a finger.
steps:
  - Put a sock on your hand and tuck the toe in to make a mouth. Have it shyly ask for the teacher.
  - Invite your child to teach it something, like nodding, singing or counting to three.
  - Get it badly wrong, then nearly right. Try "one, two, elbow," followed by "one, two, tree."
  - Succeed on the third try and faint with pride. Beg for another lesson.
  - Give your child a sock classmate for recess, then let them ring the bell to end the school day.
say:
  - Like this, Teacher?
  - Please show me one more time.
  - I did it! I'm a genius!
easier: Keep to actions your child can show, such as waving or yawning.
harder: Have your child work a second pupil too, switching between two voices.
olderChild: Work a know-it-all puppet whose answers are even more wrong.
keywords: [sock puppets, playing school, teacher, puppet show, role play]
