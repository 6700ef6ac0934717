id: clothespin-creatures
title: Clothespin Creatures
emoji: 🦔
summary: Clip on legs, spikes and ears to finish some funny animals.
description: These animals are missing some important parts. A few clothespins give a hedgehog its prickles, then come off to become a spider's legs.
ageMin: 3
ageMax: 5
durationMin: 10
setupMin: 2
difficulty: easy
setting: indoor
playersMin: 1
playersMax: 3
mess: low
adult: nearby
moments: []
skills: [Hand control, Building]
benefits:
  - Squeezing a spring strengthens the fingers used for drawing.
  - Moving parts around shows how one set of pieces makes many shapes.
supplies:
  - materialId: clothespins
    label: 10 spring clothespins
  - materialId: paper-plates
    label: 3 paper plates or pieces of thin cardboard
    alternatives: [small-boxes]
  - materialId: crayons
    label: A crayon
    alternatives: [markers]
hazards: []
safetyNote: Clothespins pinch, so keep them off skin.
steps:
  - Fold one plate in half and draw a face at one corner, for a hedgehog with no prickles. Draw faces on the other two.
  - Show your child how squeezing a clothespin's tail opens its mouth. Let them clip prickles along the curved back.
  - Offer the next face as a spider that needs legs, and the last as a rabbit without ears.
  - Let your child invent a new beast, clipping clothespins onto each other for horns or a tail.
  - Give every creature a haircut by unclipping everything.
say:
  - Squeeze, slide it on, let go.
  - Ooh, that hedgehog is getting prickly!
easier: Hold the plate steady so your child can squeeze with both hands.
harder: Clip four legs onto the folded plate and adjust them until it stands.
olderChild: Make a dragon from nothing but clothespins clipped together, and let the little one add its tail.
keywords: [clothes pegs, peg animals, clothespin games, fine motor, minibeasts]
