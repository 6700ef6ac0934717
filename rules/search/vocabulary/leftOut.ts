export type LeftOut = {
  said: string;
  /** Shown to the parent. */
  why: string;
  /** Words that find games with the same appeal, at every age. */
  instead: string;
};

/** What the catalogue leaves out for safety. */
export const LEFT_OUT: LeftOut[] = [
  {
    said: 'balloon, balloon animal, balloon tennis, balloon volleyball',
    why: 'We leave out balloons because a burst one can choke a child under 8. A soft ball or bubbles bring the same fun.',
    instead: 'soft ball, keepy uppy, volleyball, bubble mix',
  },
  {
    said: 'water balloon, water bomb',
    why: 'We leave out water balloons because the scraps can choke a child under 8. There are other ways to make a splash.',
    instead: 'splash, splat, water play, puddle',
  },
  {
    said: `water bead, gel bead, jelly bead, sensory bead, aqua bead, orbeez,
      orbee, instant snow, fake snow`,
    why: 'We leave out water beads and instant snow because they swell if swallowed. Other things are just as good to squish and scoop.',
    instead: 'sensory, oobleck, scoop, squish',
  },
  {
    said: `slime, fluffy slime, borax, boric acid, gak, flubber, liquid starch,
      contact lens solution`,
    why: 'We leave out slime because the borax that sets it isn’t safe for young children. Other goo is just as squishy.',
    instead: 'oobleck, cornstarch, playdough, messy play, soap foam',
  },
  {
    said: 'magnet, magnetic, magnetism, magnetic tile, fridge magnet',
    why: 'We leave out magnets because swallowing them can badly hurt a child. There is plenty else to test and wonder at.',
    instead: 'experimenting, static, science',
  },
  {
    said: 'salt dough, salt clay',
    why: 'We leave out salt dough because a few bites hold enough salt to harm a child. There are gentler things to squeeze and print.',
    instead: 'playdough, handprint, finger paint, sculpture',
  },
  {
    said: `homemade playdough, homemade play doh, playdough recipe,
      play doh recipe, make playdough, diy playdough, no cook playdough,
      cloud dough, moon sand, raw flour, flour play, flour tray, flour paste,
      cookie dough, raw dough, papier mache, paper mache`,
    why: 'We leave out play with raw flour because it can carry germs until it’s cooked. Other things squish just as well.',
    instead: 'playdough, oobleck, sand, finger paint',
  },
  {
    said: `shaving foam, shaving cream, shave foam, shave cream, shaving gel,
      puffy paint`,
    why: 'We leave out shaving foam because it stings eyes and upsets tummies. There are gentler ways to swirl and smear.',
    instead: 'soap foam, messy play, finger paint, oobleck',
  },
  {
    said: 'glitter, glitter jar, glitter bottle',
    why: 'We leave out loose glitter because it can scratch little eyes. Paint and collage make just as bright a picture.',
    instead: 'paint, collage, sticker',
  },
  {
    said: `trampoline, trampolining, jump on the bed, bed jumping,
      jump on the couch, jump on the sofa`,
    why: 'We leave out trampolines and bed bouncing because falls are so common. Our jumping stays on the floor.',
    instead: 'jump, bounce, hop, running and jumping',
  },
  {
    said: `stair, staircase, stair slide, balcony, climb furniture,
      climb on furniture, furniture climbing`,
    why: 'We leave out stairs, balconies and climbing on furniture because of falls. Our adventures stay on the floor.',
    instead: 'obstacle course, climb, cushion, crawl',
  },
  {
    said: `swing by the arm, swing by the hand, spin by the arm,
      toss in the air, toss the baby, throw in the air`,
    why: 'We leave out tossing a child or swinging them by the arms because small joints are easily hurt. These are just as giggly.',
    instead: 'ride, roughhousing, bounce, wrestle',
  },
  {
    said: `pool, swimming, swim, swimming pool, paddling pool, kiddie pool,
      wading pool, hot tub`,
    why: 'We leave out pools because a child in the water needs all of your attention. A little water goes a long way.',
    instead: 'water play, splash, pour, water',
  },
  {
    said: `button battery, button batteries, coin cell, tea light, led candle,
      flameless candle`,
    why: 'We leave out anything with a button battery because a swallowed one burns fast. A flashlight glows just as well.',
    instead: 'flashlight, shadow',
  },
  {
    said: 'candle, matchstick, lighter, sparkler, bonfire',
    why: 'We leave out real flames because burns happen so quickly. A flashlight makes its own magic.',
    instead: 'flashlight, shadow',
  },
  {
    said: `plastic bag, trash bag, bin bag, garbage bag, carrier bag,
      cling film, plastic wrap, saran wrap, bubble wrap, sensory bag,
      squish bag, zip bag, ziploc, ziplock, ziploc bag, ziplock bag`,
    why: 'We leave out plastic bags and wrap because they can smother a small child. There is plenty else to squish and feel.',
    instead: 'sensory, squish, texture',
  },
  {
    said: 'dried bean, dry bean, raw bean, kidney bean, bean bin',
    why: 'We leave out dried beans because some are poisonous raw, and they swell in noses and ears. Other things scoop just as well.',
    instead: 'scoop, sensory bin, pour, rice',
  },
  {
    said: 'marble, marble run',
    why: 'We leave out marbles because they are just the size to choke a small child. Bigger things roll just as well.',
    instead: 'ramp, pom pom drop, bowling, maze, golf',
  },
  {
    said: `marshmallow, hard candy, jelly cube, whole nut, peanut,
      peanut butter, eating race, eating contest`,
    why: 'We keep nuts, sticky sweets and eating races out of play because they can choke. Soft foods are fun to make together.',
    instead: 'snack, soft fruit',
  },
  {
    said: `essential oil, lavender oil, peppermint oil, eucalyptus, tea tree,
      camphor, aromatherapy`,
    why: 'We leave out essential oils because even a sip can poison a child. There are gentler ways to soothe the senses.',
    instead: 'massage, smell, spa, calming',
  },
  {
    said: `talc, talcum, talcum powder, baby powder, powder paint,
      plaster of paris, plaster cast`,
    why: 'We leave out fine powders because the dust is hard on small lungs. Wet paint makes a lovely print.',
    instead: 'handprint, finger paint, playdough',
  },
  {
    said: `super glue, hot glue, glue gun, hot glue gun, permanent marker,
      sharpie, spray paint, aerosol, resin`,
    why: 'We leave out grown-up glues, sprays and markers because of burns and fumes. The washable kinds do the job.',
    instead: 'glue, paint, crayon',
  },
  {
    said: `bleach, peroxide, hydrogen peroxide, elephant toothpaste, dry ice,
      rubbing alcohol, laundry detergent`,
    why: 'We leave out strong chemicals because they can burn skin and eyes. The kitchen has gentler surprises.',
    instead: 'experimenting, volcano, foam',
  },
  {
    said: `forage, foraging, wild berry, wild berries, berry picking,
      wild mushroom, pick mushroom, mushroom hunt`,
    why: 'We leave out picking wild food because poisonous kinds look like safe ones. There is lots to find just by looking.',
    instead: 'nature, scavenger hunt',
  },
  {
    said: `driveway, parking lot game, car park game, in the street,
      in the road`,
    why: 'We keep play off driveways and streets because drivers can’t see small children. A patio or park path works well.',
    instead: 'chalk, park',
  },
];
