# The words that signal each hazard in docs/content-standard.md, and what they
# call for. The build looks for them in all of an activity's text and in the
# names of the materials. "The word lists" in docs/writing-activities.md
# explains every field and the notation.

- topic: Small parts
  rules:
    - words:
        bead, button, button into/onto, coin, penny, pom-pom, googly eye, dice,
        a/the/one die, counter, Lego, bottle cap/top, pen cap/lid, paper clip,
        rubber/elastic/loom band, hair tie/clip, earring, eraser, cork, screws,
        sticker, sequin, cotton ball/wool, pebble, gravel,
        small/few/some stone/rock, shell, seashell, acorn, conker,
        dry/dried/uncooked pasta
      minAge: 3
      warnings: [W-small]
    - words: toy, object
      warnings: [W-size]

- topic: Small balls
  rules:
    - words: marble, bouncy/golf/super ball, ping-pong ball, table tennis ball
      minAge: 4
      warnings: [W-small]

- topic: Balloons
  rules:
    - words: balloon, inflate ... glove, blow/blown up ... glove
      ban: Use a beach ball or rolled socks.
      neverExcused: true

- topic: Foam that bites off
  rules:
    - words: Styrofoam, polystyrene, packing peanut, craft foam,
        foam letter/number/shape/sheet/ball/block, pool noodle, sponge
      minAge: 3
      warnings: [W-small]

- topic: Worst choking foods
  rules:
    - words: nut, peanut, almond, cashew, walnut, hazelnut, pecan, pistachio,
        whole/sunflower/pumpkin seed, popcorn, marshmallow, hard/boiled sweet,
        sweets, candy, M&M, lollipop, lolly, gum, jelly cube/bean, mini egg,
        hot dog
      minAge: 5
      warnings: [W-eat]
    - words: catch/toss/throw ... in/into/with ... mouth,
        eating/drinking race/contest, race to eat/drink, eat ... fastest,
        eat ... as fast as
      ban: Food is eaten slowly, sitting down. Leave this out.

- topic: Foods needing preparation
  rules:
    - words: grape, cherry, tomato, berry, blueberry, strawberry, raspberry,
        blackberry, raw carrot, carrot stick, apple, cheese cube,
        cube of cheese, sausage
      warnings: [W-eat, W-cut]
    - words: nut/peanut/almond butter
      warnings: [W-eat]
    - words: raisin, sultana, pea, pretzel, rice cake, raw carrot/apple/celery,
        carrot/celery stick, apple chunk, ice cube/chip
      minAge: 4
      warnings: [W-eat, W-cut]

- topic: Honey
  rules:
    - words: honey
      minAge: 2

- topic: Button batteries
  rules:
    - words:
        button/coin/watch battery/cell, tea light, flameless/LED/battery candle,
        key fob, musical (greeting/birthday) card
      ban: A swallowed cell can kill. Leave it out.
      neverExcused: true
    - words: a/the/some/old/spare/loose/AA/AAA battery, remote control,
        the/a/TV remote, car key
      ban: A child can swallow a battery. Leave it out.
    - words: flashlight, torch, headlamp
      warnings: [W-battery]

- topic: Magnets
  rules:
    - words: magnet, magnetic, neodymium, Magna-Tile
      ban: Swallowed magnets can kill. Leave them out.
      neverExcused: true

- topic: Water beads
  rules:
    - words: water/gel/jelly/sensory bead, Orbeez, instant snow
      ban: They swell inside a child. Leave them out.
      neverExcused: true

- topic: Cords
  rules:
    - words:
        string, yarn, wool, twine, ribbon, rope, cord, lace, shoelace, streamer,
        scarf, necklace, necktie, cape, strap, lanyard, clothesline
      minAge: 3
      warnings: [W-cord]
    - words: around/round ... neck, tie ... at/to/on ... neck,
        tie ... under ... chin, neck/throat height/level/high
      ban: Nothing goes around a neck, or is strung at its height.

- topic: Bags and film
  rules:
    - words: bin/trash/garbage/rubbish bag/liner/sack, dry-cleaning bag,
        cling film/wrap, plastic/Saran wrap/film
      ban: It can smother. Use paper or cloth.
      neverExcused: true
    - words: plastic/carrier/polythene/grocery/shopping bag,
        bag over/on ... head/face
      ban: It can smother. Use a paper bag or a pillowcase.
    - words:
        zip/zipper/freezer/sandwich/sensory/resealable (lock/top) bag, Ziploc,
        Ziplock, bubble wrap
      minAge: 3
      warnings: [W-plastic]

- topic: Drowning
  rules:
    - words: water, basin, the/a/kitchen/bathroom sink, puddle, pond, stream, creek
      warnings: [W-water]
    - words: tub, bucket, pail
      unless: food-containers supply, playdough supply, sand supply
      warnings: [W-water]
    - words: bucket/pail (full) of ... water, fill ... bucket/pail ... water,
        water ... in/into ... bucket/pail, gallon bucket/pail
      ban: A toddler can drown in a bucket. Use a cup or a shallow tray.
    - words: pool, hot tub, go swimming, wade/paddle/swim/splash in/into ...
        lake/river/sea/ocean/pond/stream/creek/beach, at/by/along the
        edge/bank/shore of a/the lake/river/canal/pond/stream/creek,
        visit/beside/near (a/the) lake/river/canal/pond/stream/creek,
        go/walk/head/take ... to a/the lake/river/canal/pond/stream/creek
      ban: No activity is set in or beside a pool or open water.
    - words: safe depth, depth/water is safe, too shallow to drown,
        shallow enough to be safe, cannot/can't drown
      ban: No depth of water is safe. Leave this out.
      neverExcused: true
    - words: tray/basin/tub/pan/bowl of (warm/cool/cold/soapy) water,
        water tray/table, water ... in/into ... tray/basin,
        fill ... tray/basin ... water
      unless: bath supply
      minAge: 2
    - words: 3/4/5/6/7/8/9/10/12/15/20/25/30 cm ... water/deep,
        2/3/4/5/6/8/10/12/two/three/four/six inch ... water/deep,
        knee/waist deep
      when: W-water
      unless: bath supply
      ban: Keep the water at most 2 cm (three quarters of an inch) deep.

- topic: Bath
  rules:
    - words: bath, bathtub, bathtime
      warnings: [W-water, W-bath]
    - words: child/they (to) stand/jump, let/have/help them stand/jump,
        stand your child, stand/jump (up) in the bath/bathtub/tub/water,
        hold ... breath, face/head in/under/into the water,
        face/head underwater, flashlight, torch, lamp, hair dryer, radio,
        speaker, tablet,
        electric/electrical/plug-in toy/light/toothbrush/fan/heater
      when: W-bath
      ban: Bath play is seated, with nothing electrical and no breath-holding.

- topic: Raw flour, dough and egg
  rules:
    - words: cloud dough, moon sand, flour paste/glue, papier/paper mache,
        heat-treated flour, toasted/baked flour
      ban: Raw flour carries germs, even when heated at home. Leave it out.
      neverExcused: true
    - words: flour, batter, cake mix, raw egg, crack ... egg
      unless: oven, stove, hob, griddle, skillet, frying/hot pan
      ban: It is for real baking only, never for crafts or sensory play.
    - words: flour, batter, cake mix, raw egg, crack ... egg
      minAge: 3
      warnings: [W-raw]
    - words: dough
      unless: playdough supply, W-raw
      ban: Use store-bought playdough, or really bake it, with W-raw.
    - words: lick/taste/eat/nibble ... raw/batter/dough, lick the spoon/bowl
      when: W-raw
      ban: Nothing is tasted until it is cooked.

- topic: Salt and playdough
  rules:
    - words: salt dough, home-made (play) dough, make your own play dough
      ban: Use store-bought playdough.
      neverExcused: true
    - words: salt
      minAge: 4
      warnings: [W-taste]
    - words: play dough/doh, modeling/modelling dough/clay, Plasticine
      minAge: 2
      warnings: [W-taste, W-allergy]

- topic: Raw beans and sensory bins
  rules:
    - words: kidney/cannellini/broad/fava/dried/dry/raw/uncooked bean
      ban: Raw beans are poisonous. From age 3, use dry rice or pasta.
      neverExcused: true
    - words: bean, rice, lentil, chickpea, split pea
      minAge: 3
      warnings: [W-small]
    - words: sensory bin/tub
      unless: sand supply, water-tray supply
      minAge: 3
      warnings: [W-small]
    - words: sand, sandbox, sandpit, sandcastle
      minAge: 2
      warnings: [W-taste]

- topic: Borax slime
  rules:
    - words: borax, boric acid, activator, contact (lens) solution, liquid starch
      ban: Borates are toxic. Use cornstarch and water.
      neverExcused: true
    - words: slime
      ban: Slime is made with borates. Use cornstarch and water.

- topic: Shaving foam and sprays
  rules:
    - words: shaving foam/cream/gel, aerosol, spray paint, hair spray
      ban: Leave it out.
      neverExcused: true

- topic: Essential oils
  rules:
    - words:
        essential/clove/lavender/peppermint oil, eucalyptus, tea tree, camphor,
        wintergreen
      ban: They are poisonous. Leave them out.
      neverExcused: true

- topic: Glitter
  rules:
    - words: glitter
      ban: Loose glitter scratches eyes. Leave it out.
    - words: glitter glue
      minAge: 3
      warnings: [W-taste]

- topic: Powders
  rules:
    - words: talc, talcum, baby powder, powder paint, powdered/dry clay,
        plaster of Paris
      ban: The dust harms lungs. Leave it out.
      neverExcused: true
    - words: plaster, sniff/smell/blow/inhale/puff ...
        powder/cinnamon/pepper/spice/flour/cornstarch/cornflour/soda
      ban: The dust harms lungs. Nobody sniffs or blows a powder.
    - words: cinnamon, ground/black pepper, sprinkle/shake ... pepper
      warnings: [W-powder, W-taste]
    - words: corn starch/flour
      minAge: 2
      warnings: [W-powder, W-taste]
    - words: mix/stir/whisk/pour/tip/add/scoop/spoon/measure ... corn starch/flour
      adult: true
    - words: baking soda/powder, bicarbonate, bicarb
      minAge: 3
      warnings: [W-powder, W-taste]
    - words: seal, cork, zip, screw/close/shut ... lid/cap/top/bottle/jar/tub,
        lid/cap (back) on
      when: baking soda
      ban: Baking soda can burst a closed container. Keep it open.

- topic: Art and household chemicals
  rules:
    - words: paint, glue, marker, felt tip/pen, crayon, chalk,
        bubble mix/mixture/solution
      warnings: [W-taste]
    - words: crayon
      belowAge: 3
      unless: chunky/jumbo/fat/thick ... crayon
      ban: Thin ones snap. Below age 3, ask for "chunky crayons" in the supplies.
    - words:
        super/Krazy glue, rubber cement, permanent marker/pen, Sharpie, solvent,
        white spirit, turpentine, nail polish/varnish, bleach,
        laundry/dishwasher detergent/pod/tablet, washing powder,
        rubbing alcohol, surgical spirit, peroxide, dry ice
      ban: Use only non-toxic, water-based products made for children.
      neverExcused: true
    - words: medicine, medication, pill, vitamin
      ban: Medicine is never a plaything. Leave it out.

- topic: Allergens
  rules:
    - words:
        milk, yogurt, yoghurt, cheese, egg, eggshell, peanut, nut, wheat, flour,
        pasta, spaghetti, macaroni, bread, cereal, soy, soya,
        eat/taste/cook/serve ... fish, raw/canned/tinned/smoked/fresh fish,
        piece of fish, fish finger/stick/cake, tuna, salmon, shellfish, shrimp,
        prawn, sesame, bird seed
      warnings: [W-allergy]
    - words: glue/paint/thread/decorate ... nut/peanut/walnut,
        nut/peanut butter ... cone/tube/feeder/paper,
        cone/tube/feeder ... nut/peanut butter,
        nut/peanut/walnut/pistachio shell
      ban: Nuts and nut butter are never craft materials.

- topic: Scissors
  rules:
    - words: scissors, snip
      minAge: 3
      warnings: [W-sharp]
    - words: cut (it/them) out
      warnings: [W-sharp]
    - words: scissors, snip, cut (it/them) out
      unless: blunt/safety/child's/children's ... scissors
      adult: true

- topic: Knives, points and glass
  rules:
    - words: blunt/butter/table knife, pipe cleaner, chenille stem
      minAge: 4
      warnings: [W-sharp]
    - words: toothpick, cocktail stick
      minAge: 5
      warnings: [W-sharp]
    - words: knife
      unless: table-knife supply
      adult: true
    - words: sharp/kitchen/craft/paring/bread knife, box cutter, razor, peeler,
        grater, skewer, needle, pin, pushpin, tack, thumbtack, stapler, hammer,
        glass
      adult: true
    - words: plastic/metal/steel/glass/bamboo/rigid/reusable straw
      ban: A rigid straw can pierce the mouth. Use a paper one.
    - words: straw
      unless: sit, seat
      ban: Say in a step that the child sits down to use it.
    - words: twig, sticks, a/the/each/one/their/your (long/short/small/big) stick
      minAge: 3
    - words:
        run/race/jump/chase ... with/holding ... stick/scissors/straw/pencil,
        stick/sword fight
      ban: A fall onto a point does real harm. Walk, or put it down first.

- topic: Heat
  rules:
    - words:
        oven, stove, stovetop, hob, cooker, kettle, microwave, toaster, grill,
        boil, hot water/pan/drink/tea/coffee, iron, fireplace
      warnings: [W-heat]
      adult: true
    - words:
        sparkler, glue gun, hot glue, box/book of matches, light/strike a match,
        lit match/candle, cigarette/gas lighter
      ban: No flames or hot glue. Leave it out.
      neverExcused: true
    - words: candle, matchstick, with/use (the) matches, with/use a/the lighter,
        give/hand (your) child/them (a/the/some) lighter/matches,
        light a/the fire/campfire/bonfire/firework
      ban: No flames. Leave it out.

- topic: Falls and tip-overs
  rules:
    - words: trampoline
      ban: Keep jumping on the floor.
      neverExcused: true
    - words:
        jump/leap/bounce/stand/balance/step/walk/dance (your) (child) (up/down)
        on/onto/off (of) (a/the/your/their) (low/sturdy/kitchen/dining/coffee)
        chair/armchair/stool/sofa/couch/bed/table/counter/shelf/dresser/furniture,
        jump/leap (down) from (a/the) chair/armchair/stool/sofa/couch/bed/table,
        jump/bounce ... on a/the/your bed/mattress/sofa/couch, climb/clamber
        (up/on/onto/over) (the) (back/top/arm) (of) (a/the/your)
        chair/armchair/stool/sofa/couch/bed/table/counter/shelf/bookshelf/bookcase/dresser/drawer/TV/furniture/ladder
      ban: Keep active play at floor level.
    - words: stair, staircase, stairway, top step, banister, balcony, sill,
        windowsill, window ledge, open (a/the) window, top bunk
      ban: Play on a level floor, away from any drop.
    - words:
        hide/put/place ... on (top) (of) a/the dresser/TV/bookcase/wardrobe,
        hide ... high/top shelf, hide ... up high
      ban: Things placed high invite climbing. Keep them low.
    - words: climb, jump off, obstacle course
      unless: outdoor setting, W-car, W-bath
      warnings: [W-space]
    - words: window
      unless: outdoor setting, W-car
      warnings: [W-window]
    - words: treasure/egg hunt, hide ... around/round the room/house/home
      warnings: [W-hunt]
    - words: hunt
      when: hide, hidden
      unless: W-hide
      warnings: [W-hunt]

- topic: Pulled elbow
  rules:
    - words: swing/lift/pull/spin/drag/hoist/tug/dangle ... by
        (the/their/both/one/an) arm/hand/wrist/ankle,
        swing your child ... by (the/their) arm/hand/wrist/ankle,
        hold/grab/take ... wrist ... swing/lift/pull/spin,
        swing/spin ... feet leave/lift/fly,
        pull/tug/yank (on) (your) their/child's arm/hand/wrist,
        hold ... hand/wrist/arm ... swing/lift/pull/spin (your) child/them,
        toss/throw/shake your child/toddler/baby
      ban:
        This can pull an elbow out of joint. Lift under the armpits, and never
        toss or shake a child.

- topic: Entrapment
  rules:
    - words: child/they (to) hide
        behind/under/inside/in/somewhere/first/while/next/and,
        child/them (to) go/run and hide
      warnings: [W-hide]
    - words: hide-and-seek, hide-and-go-seek, hiding place/spot
      unless: W-hunt
      warnings: [W-hide]
    - words: hide/climb/crawl/sit/get/curl/lie (up) in/into/inside ...
        chest/trunk/suitcase/dryer/washer/freezer/fridge/refrigerator/cooler,
        hide/climb/crawl/sit/get in/into/inside ... washing machine,
        shut/close/lock/zip/seal/tape your child in/inside/into,
        shut/close ... with (your) child inside
      ban: A child is never inside anything that closes.
    - words: heavy/weigh/weight/anchor ... sheet/blanket/roof/corner/top,
        book ... on top, sheet/blanket/roof/corner ... with (heavy) book
      when: fort, den, tent
      ban: Roof a den with a light sheet, and put no weights on top.

- topic: Plants
  rules:
    - words:
        leaf, flower, petal, dandelion, daisy, pine cone, wild berry, mushroom,
        toadstool, fungus, fungi, soil, mud
      warnings: [W-nature]
    - words: potion
      unless: indoor setting
      warnings: [W-nature]
    - words: bulb
      warnings: [W-nature]
      adult: true
    - words: forage, pick/collect/gather ... mushroom/toadstool/fungus/fungi,
        pick/collect/gather ... wild berry
      ban: Nobody collects wild berries or fungi.
    - words:
        pick/collect/gather ... berry/blackberry, taste/nibble/lick/sip/chew/eat
        ... leaf/flower/petal/berry/plant/grass/potion/find/found
      when: W-nature
      ban: Nothing found outside is tasted, and berries are left alone.
    - words: foxglove, oleander, lily of the valley, yew, daffodil, wisteria,
        castor bean, nightshade, rhubarb leaf
      ban: This plant is poisonous. Leave it out.
      neverExcused: true

- topic: Sun and weather
  rules:
    - words:
        sunlight, in the sun/sunshine, sunny day/spot, cloud watching/spotting,
        watch the cloud, magnifying glass
      unless: indoor setting, W-car
      warnings: [W-sun]
    - words: look/stare/gaze/peer/squint ... at/into/toward the sun,
        focus ... sun/sunlight/sunbeam
      ban: Nobody looks at the sun or focuses its light.

- topic: Roads
  rules:
    - words: driveway, car park, parking lot/garage
      ban: Play where no car can come, such as a park path or a patio.
    - words: play/draw/chalk/run/race/kick/sit/stand/lie ... in/on/into/across
        a/the/your (quiet/empty) road/street
      unless: indoor setting, toy-vehicles supply, W-car
      ban: A road is never a place to play.
    - words: street, sidewalk, pavement, crosswalk, curb, kerb
      unless: indoor setting, W-car
      warnings: [W-road]
    - words: road
      unless: indoor setting, toy-vehicles supply, W-car
      warnings: [W-road]
    - words: ball, race, chase, sprint
      when: W-road
      unless: park, grass, field, playground
      ban: A walk near traffic has no balls or races.
    - words: ball, race, chase, sprint
      when: along/down/up/on a/the/your (quiet) street/road/sidewalk/pavement
      unless: indoor setting, toy-vehicles supply, W-car
      ban: A walk near traffic has no balls or races.
    - words: ride/pedal ... bike/bicycle/tricycle/trike/scooter,
        their/child's bike/bicycle/tricycle/trike/scooter, bike/scooter ride,
        balance bike, skateboard, roller skate
      ban: Riding needs a helmet, which is not among the materials. Choose another way to move.

- topic: In a car
  rules:
    - words: car ride/journey/trip/seat, road trip, long journey, while you drive
      unless: toy-vehicles supply, large-box supply
      warnings: [W-car]
    - words: play/sit/wait/stay ... in/inside a/the/your parked car,
        while (the) (car) (is) parked
      ban: A parked car heats up fast, and is never a place to play.
    - words: give/hand/pass/offer/share ... snack/food/cracker/drink, unbuckle,
        ask/have/let the driver
      when: W-car
      ban: A car game is talking, singing and looking only, without the driver.
