id: tangrams
title: Tangrams
emoji: 📐
summary: Turn one square into seven pieces, then into cats, boats and puzzles.
description: This Chinese puzzle starts with a few folds and cuts. The same seven shapes can become almost anything. Trace around a picture, jumble the pieces, and it is surprisingly hard to rebuild.
ageMin: 5
ageMax: 7
durationMin: 35
setupMin: 5
difficulty: hard
setting: indoor
playersMin: 2
playersMax: 3
mess: low
adult: joins
moments: []
skills: [Shapes and measuring, Problem solving]
benefits:
  - Turning and flipping pieces shows how small shapes make up larger ones.
  - Refilling an outline rewards trying a new way when one fails.
supplies:
  - materialId: paper
    label: A square of stiff paper about 15 cm (6 inches) wide, and 3 plain sheets
  - materialId: scissors
    label: Scissors, for you only
    adultOnly: true
  - materialId: pencil
    label: A pencil
hazards: []
steps:
  - Cut the square corner to corner yourself. Fold one piece in half and cut on the crease, making two big triangles.
  - Have your child fold the other piece's square corner to the middle of its long edge. You cut off that triangle.
  - Cut the leftover strip into two short, matching halves. Cut the pointed end off one, leaving a square and a small triangle.
  - Cut the other half from the middle of its longest edge to the far square corner. You now have seven pieces.
  - Let your child make a cat, a boat or a rocket, with edges touching and no overlaps.
  - Have them trace around the whole picture, jumble the pieces and fit them back in.
  - Ask for two more outlines, and try to solve the trickiest one yourself.
say:
  - Two little triangles just made a square.
  - Where could the biggest pieces go?
easier: Trace around every piece, so the outline shows where each belongs.
harder: Put all seven pieces back into the square they came from.
olderChild: null
keywords: [tangram, shape puzzle, shape pictures, chinese, geometry]
