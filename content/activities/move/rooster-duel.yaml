id: rooster-duel
title: Rooster Duel
emoji: 🐓
summary: Hop on one leg and snatch the other rooster's tail feather.
description: In Brazil this is Luta de Galo. You each have one leg and one wing, but only your child may roam. Grown-ups usually tire first.
ageMin: 6
ageMax: 7
durationMin: 10
setupMin: 1
difficulty: hard
setting: outdoor
playersMin: 2
playersMax: 4
mess: low
adult: joins
moments: [energy]
skills: [Balance, Running and jumping]
benefits:
  - Reaching and twisting on one foot is balance at its trickiest.
  - Long runs of hops strengthen each leg in turn.
supplies:
  - materialId: socks
    label: A long sock for each player
    alternatives: [washcloth]
hazards: [W-sun]
safetyNote: Duel on soft, level grass. Hands touch only the feather, with no bumping or shoving.
steps:
  - Tuck the tip of a sock into each waistband, so most of it dangles at the hip.
  - Fold one arm across your chest as a wing, raise one foot and crow to begin.
  - Hop on one spot yourself while your child hops around you. Each tries to pluck the other sock with their free hand.
  - Give a point for a plucked feather, or when the other rooster puts a foot down.
  - Change legs after every round. The first to three points struts around the farmyard.
say:
  - Cock-a-doodle-doo! Guard your feather!
  - You turned away just in time.
easier: Let your child put a foot down whenever they need to, while you may not.
harder: Wear a feather on each hip, and pluck both to score.
olderChild: null
keywords: [luta de galo, brazil, hopping, tail tag, chickens]
