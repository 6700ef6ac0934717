id: the-family-quiz
title: The Family Quiz
emoji: 💭
summary: Guess each other's favorites and pet peeves, and score as one team.
description: You live together, but do you know which smell your child likes best? One person thinks of their answer and the rest try to match it. Wrong guesses are where you learn something.
ageMin: 4
ageMax: 7
durationMin: 10
setupMin: 0
difficulty: medium
setting: either
playersMin: 2
playersMax: 6
mess: low
adult: leads
moments: [car, cooking, waiting, lying-down]
skills: [Playing together, Talking and listening]
benefits:
  - Guessing for you means seeing that your likes differ from theirs.
  - Surprising answers lead to follow-up questions and family stories.
supplies: []
hazards: [W-car, W-kitchen]
steps:
  - Ask your child to think of the animal they would most like as a pet. They say beep when it is locked in.
  - Take up to three guesses, explaining your thinking. A match earns the family a point.
  - Switch, so they guess something about you. Try your worst chore, or what scared you when you were small.
  - Keep trading questions about dream breakfasts, best places and most annoying noises. After a miss, get the story behind the answer.
  - Stop at five points, and each name the answer that surprised you most.
say:
  - I never knew that about you!
  - That's your favorite, but what would mine be?
easier: Give two choices for each question, like cats or dogs.
harder: Have them think up the questions and host the whole show.
olderChild: null
keywords:
  [how well do you know me, questions, conversation, dinner table, road trip]
