id: paper-plate-mask
title: Paper Plate Mask
emoji: 🦁
summary: Snip a shaggy mane around a plate and become a lion.
description: Short snips around a rim are just right for someone new to scissors. Your child holds up the finished mask, and you get a terrible fright.
ageMin: 3
ageMax: 6
durationMin: 20
setupMin: 3
difficulty: medium
setting: indoor
playersMin: 2
playersMax: 4
mess: medium
adult: joins
moments: []
skills: [Hand control, Drawing and creating, Imagination]
benefits:
  - Fringing the mane repeats the open-and-shut move of cutting.
  - Your child decides whether the face is fierce or friendly.
  - A mask makes it easy to try on a bolder character.
supplies:
  - materialId: paper-plates
    label: A thin paper plate each, or a plate-sized circle of cereal box
    alternatives: [small-boxes]
  - materialId: scissors
    label: Blunt children's scissors
  - materialId: crayons
    label: Yellow, orange and black crayons
    alternatives: [markers]
hazards: []
safetyNote: Make the eyeholes on the table, never while the mask is near a face.
steps:
  - Bend the plate and cut two large eyeholes yourself, with about two finger widths between them.
  - Have your child color the face and add a nose and whiskers.
  - Hold the plate while they make short snips all around the rim. Keep one part whole as a handle.
  - Bend some of the fringe forward and some back to fluff up the mane.
  - Look away while they lift the mask. Turn around, gasp, and ask the lion where your child went.
say:
  - Thumb on top. Open, shut!
  - Help! Who let a lion in here?
easier: Do the snipping yourself and let your child bend the fringe.
harder: Let your child pick another animal and cut the rim into ears or horns.
olderChild: Make a mask of a different animal, and creep up behind the lion for a second surprise.
keywords:
  [animal mask, lion, paper plate craft, scissor skills, dress up, halloween]
