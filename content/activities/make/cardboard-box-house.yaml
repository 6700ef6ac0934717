id: cardboard-box-house
title: Cardboard Box House
emoji: 🏠
summary: Plan, build and paint a playhouse from one big box.
description: The biggest boxes make the best houses. Your child decides where everything goes, and you do the cutting. Building, painting, drying and moving in can fill a whole morning.
ageMin: 3
ageMax: 7
durationMin: 90
setupMin: 5
long: project
difficulty: medium
setting: either
playersMin: 2
playersMax: 4
mess: high
adult: joins
moments: []
skills: [Building, Drawing and creating, Imagination]
benefits:
  - Your child follows a plan from first marks to a house that stands.
  - Big walls give room for big painting ideas.
  - Moving in starts days of playing house.
supplies:
  - materialId: large-box
    label: A box big enough for your child to sit in
  - materialId: tape
    label: A roll of masking tape
  - materialId: scissors
    label: Strong scissors, for you only
    adultOnly: true
  - materialId: paint
    label: About a cup of non-toxic washable paint
  - materialId: paintbrush
    label: A wide brush each
    optional: true
hazards: []
safetyNote: Remove any staples, and cut only while your child is outside the box and well back.
steps:
  - Stand the box open end up on a floor you can wipe. Have your child mark a door and fist-sized peepholes with tape.
  - Cut out the peepholes and three sides of the door yourself. Bend the door so it swings freely.
  - Fold the short flaps inside. Tilt the long ones into a roof with a skylight gap, and let your child tape across it.
  - Paint the outside with hands or brushes. Wash up and take a break for about 40 minutes while it dries.
  - Hold a grand opening. Your child moves in, and you stop by with the first pretend package.
say:
  - You're the builder. Where does the door go?
  - Ding dong! Delivery for the new house.
easier: Lay the box on its side and go straight to painting.
harder: Have your child design a mail slot, shutters and a chimney from spare cardboard.
olderChild: null
keywords:
  [cardboard boxes, playhouse, wendy house, box craft, rainy day, recycling]
