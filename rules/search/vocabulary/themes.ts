import type {CategoryName} from '../../../config/categories';
import type {Activity} from '../../activity';

export type Theme = {
  /** Shown to the parent. */
  name?: string;
  said: string;
  /** Words, skills, a category or a moment that put an activity in the theme. */
  words?: string;
  skills?: string[];
  category?: CategoryName;
  moment?: Activity['moments'][number];
};

/** What children love, and the times of year. */
export const THEMES: Theme[] = [
  {
    name: 'animals',
    said: 'animal, creature',
    words: 'zoo, farm, safari, bear, lion, frog, duck, elephant, bird, vet',
  },
  {
    name: 'wild animals',
    said: `zoo, jungle, safari, wild animal, lion, tiger, monkey, elephant,
      giraffe, zebra, hippo, gorilla, panda, frog, snake, turtle, crocodile,
      penguin, kangaroo`,
    words: 'zoo, jungle, animal, lion, elephant, monkey',
  },
  {
    name: 'farm animals',
    said: 'farm, farm animal, barn, cow, pig, sheep, horse, pony, chicken',
    words: 'farm, animal sounds, sheep, horse, hen, goat, duck',
  },
  {
    name: 'pets',
    said: 'pet, dog, doggy, puppy, cat, kitten, kitty, rabbit, bunny, hamster',
    words: 'pet, vet, puppy, dog, cat, kitten, bunny',
  },
  {
    name: 'bugs',
    said: `bug, minibeast, insect, creepy crawly, creepy crawlies, beetle,
      ladybug, caterpillar, bee, spider, slug`,
    words: 'minibeast, bug, insect, worm, snail, spider, butterfly',
  },
  {
    name: 'dinosaurs',
    said: `dinosaur, dino, t rex, tyrannosaurus, triceratops, stegosaurus,
      raptor, jurassic, prehistoric, fossil`,
    words: 'dinosaur, dino, fossil',
  },
  {
    name: 'the sea',
    said: `sea, ocean, under the sea, underwater, sea creature, shark, whale,
      dolphin, octopus, mermaid, baby shark, moana, nemo, octonauts`,
    words: 'sea, ocean, fish, shark, aquarium, crab',
  },
  {
    name: 'the beach',
    said: 'beach, seaside',
    words: 'sand, sandcastle, barefoot',
  },
  {
    name: 'cars and trucks',
    said: `cars, toy car, race car, vehicle, transport, transportation, truck,
      monster truck, tractor, hot wheels, matchbox car, things that go`,
    words: 'truck, vehicle, toy cars',
  },
  {
    name: 'diggers',
    said: `digger, excavator, bulldozer, dump truck, dumper, construction site,
      construction vehicle, building site, jcb`,
    words: 'digger, truck, dig',
  },
  {name: 'car', said: 'car, driving, journey', moment: 'car'},
  {
    name: 'trains',
    said: `train, railway, railroad, choo choo, locomotive, brio, thomas,
      thomas the tank engine`,
    words: 'train',
  },
  {
    name: 'space',
    said: `space, outer space, astronaut, planet, rocket, spaceship,
      solar system, galaxy, astronomy`,
    words: 'rocket, moon, astronaut, planet, alien',
  },
  {
    name: 'fairy tales',
    said: `princess, prince, knight, unicorn, dragon, fairy, wizard, royal,
      fantasy, elsa, disney`,
    words: `princess, castle, fairy, dragon, royal, queen, knight, wizard,
      unicorn`,
  },
  {
    name: 'heroes',
    said: `superhero, superheroes, hero, heroes, spiderman, batman, superman,
      spidey, pj masks, avengers, paw patrol, fireman sam, ninja, police`,
    words: 'superhero, hero, rescue, ninja, firefighter',
  },
  {
    name: 'pretend play',
    said: `bluey, peppa, peppa pig, hey duggee, daniel tiger, sesame street,
      elmo, mickey mouse, paddington`,
    words: 'role play',
    skills: ['Imagination'],
  },
  {name: 'pirates', said: 'pirate', words: 'treasure hunt, treasure map, ship'},
  {
    name: 'dolls',
    said: 'doll, dolly, baby doll, barbie, dollhouse',
    words: 'doll, teddy',
  },
  {
    name: 'doctors',
    said: 'doctor, nurse, hospital, dentist, vet',
    words: 'doctor, vet, checkup, hospital',
  },
  {name: 'tea parties', said: 'tea party, tea set', words: 'picnic'},
  {
    name: 'flying',
    said: 'hot air balloon, helicopter, kite',
    words: 'airplane, fly, wind',
  },
  {
    name: 'breathing',
    said: 'balloon breathing, balloon breath, candle breathing, deep breath',
    words: 'breathing',
  },
  {
    name: 'cooking together',
    said: `cook, bake, recipe, food, snack, chef, cookie, cake, cupcake,
      cook together, edible, taste safe`,
    words: 'cooking, recipe, snack, chef, bread, soft fruit, yogurt',
  },
  {
    name: 'tasting',
    said: 'picky eater, picky eating, fussy eater, new foods',
    words: 'taste, soft fruit',
  },
  {
    name: 'growing things',
    said: 'gardening, planting, plant, grow, flower',
    words: 'gardening, plant, seed, flower',
  },
  {
    name: 'water play',
    said: `water play, hot day, hot weather, hot outside, heat wave, cool off,
      cool down, summer`,
    words: 'water play, water, ice, splash',
  },
  {
    name: 'weather',
    said: 'weather, storm, thunder, windy',
    words: 'rain, wind, cloud, snow',
  },
  {
    name: 'winter',
    said: 'winter, snow, snowy, snow day, frost, arctic',
    words: 'snow, snowball, snowman, ice, penguin',
  },
  {
    name: 'spring',
    said: 'spring, springtime, easter',
    words: 'seed, bunny, egg hunt, butterfly, flower, puddle',
  },
  {
    name: 'Halloween',
    said: 'halloween, spooky, ghost, witch, pumpkin, zombie',
    words: 'monster, mask, spider, costume, ghost, potion',
  },
  {
    name: 'celebrations',
    said: `christmas, xmas, santa, hanukkah, diwali, eid, thanksgiving,
      new year, festive, birthday, decoration`,
    words: 'holiday, decoration, birthday, gift, paper chain',
  },
  {
    name: 'gifts',
    said: 'gift, present, keepsake, valentine, mothers day, fathers day',
    words: 'gift, keepsake, thank you card, handprint, kindness',
  },
  {
    name: 'family',
    said: `grandma, grandpa, granny, grandad, nana, grandparent, grandmother,
      grandfather`,
    words: 'grandparent, grandma, family',
  },
  {
    name: 'outings',
    said: `outing, day out, day trip, field trip, excursion, hike, hiking,
      go for a walk, on a walk, stroll, places to go`,
    words: 'outing, expedition, picnic, nature walk, walk',
  },
  {
    name: 'being silly',
    said: 'silly, funny, laugh, giggle, goofy, cheer up, humor',
    words: 'silly, laugh, joke, giggle, tickle',
  },
  {
    name: 'rough and tumble',
    said: `roughhousing, rough and tumble, rough play, wrestling,
      play fighting, heavy work`,
    words: 'roughhousing, wrestle, tumble, tug, push',
  },
  {name: 'camping', said: 'camping, campout', words: 'fort, stars, flashlight'},
  {name: 'colors', said: 'rainbow, color recognition', words: 'color'},
  {
    name: 'the dark',
    said: 'dark, power cut, power outage, blackout',
    words: 'flashlight, shadow',
  },
];
