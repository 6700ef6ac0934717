# The fixed safety warnings. Activities and materials name them by id, and the
# build puts the text into each activity. A warning with `belowAge` comes along
# with a material only when the activity starts below that age.

- id: W-small
  text: Small pieces can choke. Keep them away from mouths, noses, ears and any child under 3. Collect them all afterwards.
- id: W-size
  text: Use only things too big to pass through a toilet paper tube. Check that nothing can come off.
  belowAge: 3
- id: W-eat
  text: Have your child sit down to eat, and watch until they finish.
- id: W-cut
  text: Quarter round fruit lengthwise. Keep other pieces soft and about 1 cm (half an inch) or smaller.
  belowAge: 5
- id: W-battery
  text: Use a light with a screwed-shut battery cover and no button batteries.
- id: W-cord
  text: Long strings and scarves can strangle. Keep them off necks, stay close and put them away afterwards.
- id: W-plastic
  text: Plastic can smother. Keep it away from faces and put it away afterwards.
- id: W-water
  text: Read the steps first, then put your phone down. Even shallow water can drown a child. Stay within arm's reach. Empty containers right away.
- id: W-bath
  text: Run cold water first and check the bath is just warm. If you leave, take your child with you.
- id: W-raw
  text: No tasting until it is cooked. Wash hands and surfaces after touching flour or raw egg.
- id: W-taste
  text: This is not for eating. Keep it away from mouths and eyes, and wash hands afterwards.
- id: W-powder
  text: Pour powders yourself, slowly and away from faces.
- id: W-allergy
  text: Check labels and empty packages for anything your child is allergic to. Use only foods they have had safely before.
- id: W-sharp
  text: Sit down together to use sharp or pointed things. Put them out of reach afterwards.
- id: W-heat
  text: Read the steps first, then put your phone down. Do every hot step yourself, with your child well back.
- id: W-kitchen
  text: Keep your child in sight, well away from the stove, hot drinks and knives, and out of your path.
- id: W-space
  text: Clear the floor. Play away from stairs, windows, hard corners and furniture that could tip.
- id: W-window
  text: Keep the window shut and locked, with cords out of reach and feet on the floor.
- id: W-hunt
  text: Hide things low down, so nobody needs to climb.
- id: W-hide
  text: Agree on hiding places first. Rule out appliances, cars, chests and anything that latches.
- id: W-nature
  text: Nothing you find goes in the mouth. Leave berries, mushrooms and unknown plants alone. Wash hands afterwards.
- id: W-sun
  text: Outside, use shade, hats and SPF 30 or higher on sunny days. Go indoors in great heat, bitter cold or thunder.
- id: W-road
  text: Read the steps first, then put your phone away. Hold hands near traffic. Pause the game at roads and driveways.
- id: W-car
  text: Only a passenger reads the phone or leads the game. Everyone stays buckled. Never leave a child in a car.
