# The closed list of things that activities may ask for. Ids never change.
# `basic` marks what nearly every home has.

- id: blanket
  label: Blanket
  group: home
  aka: [throw blanket, quilt]
  hazards: []
  minAge: 1
  basic: true

- id: bed-sheet
  label: Bed sheet
  group: home
  aka: [light sheet, tablecloth]
  hazards: []
  minAge: 1
  basic: true

- id: cushions
  label: Cushions
  group: home
  aka: [pillows, sofa cushions]
  hazards: []
  minAge: 1
  basic: true

- id: pillowcase
  label: Pillowcase
  group: home
  aka: [pillow slip]
  hazards: []
  minAge: 1
  basic: true

- id: towel
  label: Towel
  group: home
  aka: [dish towel, tea towel, bath towel]
  hazards: []
  minAge: 1
  basic: true

- id: washcloth
  label: Washcloth
  group: home
  aka: [flannel, face cloth]
  hazards: []
  minAge: 1
  basic: true

- id: socks
  label: Socks
  group: home
  aka: [sock balls]
  hazards: []
  minAge: 1
  basic: true

- id: clothes
  label: Clothes and hats
  group: home
  aka: [dress-up clothes, laundry, shirts]
  hazards: []
  minAge: 1
  basic: true

- id: shoes
  label: Shoes
  group: home
  aka: [boots, wellies, sneakers, trainers]
  hazards: []
  minAge: 1
  basic: true

- id: scarf
  label: Scarf
  group: home
  aka: [scarves, bandana]
  hazards: [W-cord]
  minAge: 3

- id: laundry-basket
  label: Laundry basket
  group: home
  aka: [washing basket, hamper]
  hazards: []
  minAge: 1
  basic: true

- id: chairs
  label: Chairs
  group: home
  aka: [dining chairs]
  hazards: []
  minAge: 1
  basic: true

- id: mirror
  label: Wall or unbreakable mirror
  group: home
  aka: [mirror]
  hazards: []
  minAge: 1
  basic: true

- id: flashlight
  label: Flashlight
  group: home
  aka: [torch]
  hazards: [W-battery]
  minAge: 1

- id: picture-books
  label: Picture books
  group: home
  aka: [board books, storybooks]
  hazards: []
  minAge: 1
  basic: true

- id: photos
  label: Family photos
  group: home
  aka: [photographs, photo album]
  hazards: []
  minAge: 1

- id: clothespins
  label: Clothespins
  group: home
  aka: [clothes pegs, pegs]
  hazards: [W-small]
  minAge: 3

- id: coins
  label: Coins
  group: home
  aka: [pennies, loose change]
  hazards: [W-small]
  minAge: 3

- id: bath
  label: Bathtub
  group: home
  aka: [bath, tub]
  hazards: [W-water, W-bath]
  minAge: 1

- id: stuffed-animals
  label: Stuffed animals
  group: toys
  aka: [teddy bears, soft toys, cuddly toys, dolls, plushies]
  hazards: [W-size]
  minAge: 1
  basic: true

- id: toys
  label: Any toys
  group: toys
  aka: [playthings]
  hazards: [W-size]
  minAge: 1
  basic: true

- id: soft-ball
  label: Large soft ball
  group: toys
  aka: [beach ball, football, soccer ball]
  hazards: []
  minAge: 1
  basic: true

- id: blocks
  label: Large blocks
  group: toys
  aka: [building blocks, wooden blocks, Duplo]
  hazards: [W-size]
  minAge: 1

- id: building-bricks
  label: Small building bricks
  group: toys
  aka: [Lego]
  hazards: [W-small]
  minAge: 3

- id: toy-vehicles
  label: Toy cars and trucks
  group: toys
  aka: [diggers, lorries, toy trains, toy vehicles]
  hazards: [W-size]
  minAge: 1

- id: toy-animals
  label: Toy animals
  group: toys
  aka: [toy dinosaurs, animal figures]
  hazards: [W-size]
  minAge: 1

- id: dice
  label: Dice
  group: toys
  aka: [die]
  hazards: [W-small]
  minAge: 3

- id: playing-cards
  label: Playing cards
  group: toys
  aka: [deck of cards, pack of cards]
  hazards: []
  minAge: 3

- id: paper
  label: Paper
  group: craft
  aka: [scrap paper, construction paper, printer paper]
  hazards: []
  minAge: 1
  basic: true

- id: crayons
  label: Crayons
  group: craft
  aka: [chunky crayons, wax crayons]
  hazards: [W-taste]
  minAge: 1
  basic: true

- id: markers
  label: Washable markers
  group: craft
  aka: [felt tips, felt pens]
  hazards: [W-taste]
  minAge: 3

- id: pencil
  label: Pencil
  group: craft
  aka: [colored pencils]
  hazards: []
  minAge: 3
  basic: true

- id: paint
  label: Washable paint
  group: craft
  aka: [finger paint, poster paint, tempera paint]
  hazards: [W-taste]
  minAge: 1

- id: paintbrush
  label: Paintbrush
  group: craft
  aka: [chunky brush]
  hazards: []
  minAge: 1

- id: chalk
  label: Chunky chalk
  group: craft
  aka: [sidewalk chalk, pavement chalk]
  hazards: [W-taste]
  minAge: 2

- id: glue
  label: Children's glue
  group: craft
  aka: [glue stick, PVA, school glue]
  hazards: [W-taste]
  minAge: 2

- id: tape
  label: Masking tape
  group: craft
  aka: [painter's tape, sticky tape, Sellotape]
  hazards: []
  minAge: 3
  basic: true

- id: scissors
  label: Scissors
  group: craft
  aka: [safety scissors, blunt scissors]
  hazards: [W-sharp]
  minAge: 3
  basic: true

- id: playdough
  label: Store-bought playdough
  group: craft
  aka: [Play-Doh, play dough, modeling dough]
  hazards: [W-taste, W-allergy]
  minAge: 2

- id: stickers
  label: Stickers
  group: craft
  aka: [dot stickers]
  hazards: [W-small]
  minAge: 3

- id: string
  label: String or yarn
  group: craft
  aka: [wool, twine, ribbon]
  hazards: [W-cord]
  minAge: 3

- id: pom-poms
  label: Pom-poms
  group: craft
  aka: [pompoms]
  hazards: [W-small]
  minAge: 3

- id: ruler
  label: Ruler
  group: craft
  aka: [measuring stick]
  hazards: []
  minAge: 3

- id: bubble-mix
  label: Bubble mix and wand
  group: craft
  aka: [bubbles, bubble solution]
  hazards: [W-taste]
  minAge: 1

- id: pots
  label: Pots and pans
  group: kitchen
  aka: [saucepans]
  hazards: []
  minAge: 1
  basic: true

- id: wooden-spoon
  label: Wooden spoon
  group: kitchen
  aka: [spatula, mixing spoon]
  hazards: []
  minAge: 1
  basic: true

- id: spoons
  label: Spoons
  group: kitchen
  aka: [tablespoons, teaspoons]
  hazards: []
  minAge: 1
  basic: true

- id: plastic-cups
  label: Plastic cups
  group: kitchen
  aka: [beakers, stacking cups, tumblers]
  hazards: []
  minAge: 1
  basic: true

- id: plastic-bowls
  label: Plastic bowls
  group: kitchen
  aka: [mixing bowl]
  hazards: []
  minAge: 1
  basic: true

- id: food-containers
  label: Plastic tubs with lids
  group: kitchen
  aka: [Tupperware, food containers, lunch box]
  hazards: [W-size]
  minAge: 1
  basic: true

- id: measuring-cup
  label: Plastic measuring cup
  group: kitchen
  aka: [measuring jug, pitcher]
  hazards: []
  minAge: 1

- id: muffin-tin
  label: Muffin tin
  group: kitchen
  aka: [cupcake pan, bun tray]
  hazards: []
  minAge: 1

- id: tray
  label: Tray
  group: kitchen
  aka: [baking sheet, baking tray, tuff tray]
  hazards: []
  minAge: 1
  basic: true

- id: colander
  label: Colander
  group: kitchen
  aka: [strainer, sieve]
  hazards: []
  minAge: 1
  basic: true

- id: table-knife
  label: Blunt table knife
  group: kitchen
  aka: [butter knife]
  hazards: [W-sharp]
  minAge: 4
  basic: true

- id: sponge
  label: Sponge
  group: kitchen
  aka: [kitchen sponge]
  hazards: [W-small]
  minAge: 3
  basic: true

- id: foil
  label: Aluminum foil
  group: kitchen
  aka: [tin foil, kitchen foil]
  hazards: [W-small]
  minAge: 3

- id: paper-towels
  label: Paper towels
  group: kitchen
  aka: [kitchen roll, paper napkins]
  hazards: []
  minAge: 2
  basic: true

- id: paper-plates
  label: Paper plates
  group: kitchen
  aka: [party plates]
  hazards: []
  minAge: 1

- id: paper-straws
  label: Paper straws
  group: kitchen
  aka: [drinking straws]
  hazards: []
  minAge: 3

- id: dish-soap
  label: Dish soap
  group: kitchen
  aka: [washing-up liquid, dishwashing liquid]
  hazards: [W-taste]
  minAge: 2
  basic: true

- id: water
  label: A little water
  group: kitchen
  aka: [tap water]
  hazards: [W-water]
  minAge: 1
  basic: true

- id: water-tray
  label: Shallow tray of water
  group: kitchen
  aka: [water table, water play]
  hazards: [W-water]
  minAge: 2
  basic: true

- id: ice-block
  label: Large block of ice
  group: kitchen
  aka: [ice]
  hazards: [W-water]
  minAge: 2

- id: soft-fruit
  label: Soft fruit
  group: pantry
  aka: [bananas, strawberries, melon]
  hazards: [W-eat, W-cut, W-allergy]
  minAge: 1

- id: vegetables
  label: Large whole vegetables
  group: pantry
  aka: [potatoes, veggies]
  hazards: [W-size]
  minAge: 2

- id: bread
  label: Bread
  group: pantry
  aka: [tortillas, toast]
  hazards: [W-eat, W-allergy]
  minAge: 2

- id: yogurt
  label: Plain yogurt
  group: pantry
  aka: [yoghurt]
  hazards: [W-allergy]
  minAge: 1

- id: flour
  label: Flour for baking
  group: pantry
  aka: [plain flour, all-purpose flour]
  hazards: [W-raw, W-allergy]
  minAge: 3

- id: cooking-oil
  label: Cooking oil
  group: pantry
  aka: [vegetable oil]
  hazards: []
  minAge: 3

- id: dry-pasta
  label: Dry pasta
  group: pantry
  aka: [penne, macaroni]
  hazards: [W-small, W-allergy]
  minAge: 3

- id: rice
  label: Dry rice
  group: pantry
  aka: [uncooked rice]
  hazards: [W-small]
  minAge: 3

- id: salt
  label: Salt
  group: pantry
  aka: [table salt]
  hazards: [W-taste]
  minAge: 4
  basic: true

- id: baking-soda
  label: Baking soda
  group: pantry
  aka: [bicarbonate of soda, bicarb]
  hazards: [W-powder, W-taste]
  minAge: 3

- id: vinegar
  label: Vinegar
  group: pantry
  aka: [white vinegar]
  hazards: [W-taste]
  minAge: 3

- id: cornstarch
  label: Cornstarch
  group: pantry
  aka: [cornflour]
  hazards: [W-powder, W-taste]
  minAge: 2

- id: food-coloring
  label: Food coloring
  group: pantry
  aka: [food dye]
  hazards: [W-taste]
  minAge: 2

- id: large-box
  label: Large cardboard box
  group: recycling
  aka: [delivery box, moving box]
  hazards: []
  minAge: 1

- id: small-boxes
  label: Small cardboard boxes
  group: recycling
  aka: [shoebox, cereal box, tissue box, cardboard]
  hazards: []
  minAge: 1
  basic: true

- id: cardboard-tubes
  label: Cardboard tubes
  group: recycling
  aka: [toilet rolls, toilet paper tubes, paper towel rolls, loo rolls]
  hazards: []
  minAge: 1
  basic: true

- id: egg-carton
  label: Egg carton
  group: recycling
  aka: [egg box]
  hazards: [W-allergy]
  minAge: 2

- id: plastic-bottles
  label: Empty plastic bottles
  group: recycling
  aka: [water bottles]
  hazards: [W-size]
  minAge: 1

- id: newspaper
  label: Newspaper or magazines
  group: recycling
  aka: [junk mail, catalogs]
  hazards: []
  minAge: 2

- id: paper-bag
  label: Paper bag
  group: recycling
  aka: [lunch bag]
  hazards: []
  minAge: 1

- id: leaves
  label: Fallen leaves
  group: outdoors
  aka: [autumn leaves]
  hazards: [W-nature]
  minAge: 2

- id: sticks
  label: Sticks
  group: outdoors
  aka: [twigs]
  hazards: [W-nature]
  minAge: 3

- id: stones
  label: Stones
  group: outdoors
  aka: [pebbles, rocks]
  hazards: [W-small, W-nature]
  minAge: 3

- id: sand
  label: Sand
  group: outdoors
  aka: [sandbox, sandpit]
  hazards: [W-taste]
  minAge: 2

- id: soil
  label: Soil
  group: outdoors
  aka: [mud, dirt, potting mix]
  hazards: [W-nature]
  minAge: 2

- id: seeds
  label: Cress or grass seeds
  group: outdoors
  aka: [seeds]
  hazards: [W-small, W-nature]
  minAge: 3
