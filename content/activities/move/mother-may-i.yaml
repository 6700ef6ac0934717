id: mother-may-i
title: Mother, May I?
emoji: 👣
summary: Cross the room in giant steps and baby steps, as long as you remember to ask.
description: You hand out steps, and your child must ask before taking them. The more exciting the offer, the easier it is to forget. Play it as Father or Captain, May I if that suits you better.
ageMin: 4
ageMax: 7
durationMin: 10
setupMin: 0
difficulty: easy
setting: either
playersMin: 2
playersMax: 6
mess: low
adult: leads
moments: []
skills: [Balance, Focus and self-control, Counting]
benefits:
  - Huge strides and heel-to-toe steps each test balance in their own way.
  - Asking first puts a pause between wanting to go and going.
  - Taking exactly four steps ties each number to one move.
supplies: []
hazards: [W-space]
safetyNote: Outdoors, choose level grass that is far from traffic.
steps:
  - Stand across the room from your child, or ten big steps away outside.
  - Make an offer, such as "You may take two giant steps." They ask "Mother, may I?" and wait for your yes.
  - Vary the steps. Baby steps go heel to toe, crab steps go sideways, and frog steps are jumps from a squat.
  - Answer now and then with "No, but you may take three baby steps." They have to ask about that one too.
  - Send anyone who forgets to ask back one giant step. Whoever reaches your hand gives the orders next.
  - End the last round by granting one enormous hug.
say:
  - Quick, quick, five frog steps!
  - You remembered. Yes, you may.
easier: Cup your ear as a reminder whenever it is time to ask.
harder: Have your child request their own steps, aiming to reach you in exactly five turns.
olderChild: null
keywords: [captain may i, father may i, giant steps, playground games, manners]
