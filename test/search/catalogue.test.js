import {SKILLS} from '../../config/categories';
import {EMOJI} from '../../rules/search/vocabulary/emoji';
import {EQUIVALENTS} from '../../rules/search/vocabulary/equivalents';
import {LEFT_OUT} from '../../rules/search/vocabulary/leftOut';
import {listOf} from '../../rules/search/vocabulary/list';
import {SUBJECTS} from '../../rules/search/vocabulary/subjects';
import {THEMES} from '../../rules/search/vocabulary/themes';
import {loadCatalogue} from '../../services/catalogue';
import {range} from '../../utils/lists';
import {finderFor, scopeFor} from './smallCatalogue';

const catalogue = loadCatalogue();
const find = finderFor(catalogue);

function firstCards(query, age) {
  const {exact, close} = find(query, {age});
  return [...exact, ...(close?.activities ?? [])].slice(0, 3);
}

const during =
  moment =>
  ({moments}) =>
    moments.includes(moment);
const uses =
  (...ids) =>
  ({supplies}) =>
    supplies.some(({materialId}) => ids.includes(materialId));
const teaches =
  (...names) =>
  ({skills}) =>
    skills.some(skill => names.includes(skill));
const about =
  pattern =>
  ({title, keywords}) =>
    pattern.test([title, ...keywords].join());
const suits = age => scopeFor({age}).fits;
const isOutdoors = ({setting}) => setting === 'outdoor';

/** What parents type, and what they would accept for it. */
const ACCEPTS = {
  'rainy day': ({setting}) => setting !== 'outdoor',
  'keep toddler busy while cooking': activity =>
    during('cooking')(activity) && suits(2)(activity),
  'waiting room games': during('waiting'),
  'in the car': during('car'),
  'when your sick': during('lying-down'),
  'wind down': during('bedtime'),
  'burn off energy': during('energy'),
  bathtub: during('bath'),
  'independent play': ({adult}) => adult === 'nearby',
  'no mess': ({mess}) => mess === 'low',
  backyard: isOutdoors,
  'outdoor games': isOutdoors,
  '18 months': suits(1),
  preschoolers: suits(3),
  'messy play': ({mess}) => mess !== 'low',
  'tuff tray': uses('tray', 'water-tray'),
  'numbers and letters': teaches('Counting', 'Sounds and letters'),
  'arts and crafts': teaches('Drawing and creating'),
  'nursery rhymes': teaches('Singing'),
  'mini beasts': about(/bug|worm|spider|snail/i),
  diggers: about(/digger|truck/i),
  coloring: activity =>
    uses('crayons', 'markers')(activity) && about(/color/i)(activity),
  'baking soda and vinegar': activity =>
    uses('baking-soda')(activity) && uses('vinegar')(activity),
  playdough: uses('playdough'),
  'Play-Doh': uses('playdough'),
  cornstarch: uses('cornstarch'),
  torch: uses('flashlight'),
  'make a den': about(/\bfort\b/i),
  'toilet rolls': uses('cardboard-tubes'),
  'washing up liquid': uses('dish-soap'),
  'clothes pegs': uses('clothespins'),
  'pom-poms': uses('pom-poms'),
  'cardboard boxes': uses('large-box', 'small-boxes'),
  'paper airplanes': about(/paper airplane/i),
  'freeze dance': about(/freeze dance/i),
  'eye spy': about(/\bI Spy/),
  'hop scotch': about(/hopscotch/i),
  'fingure paints': uses('paint'),
  'popscicle sticks': uses('sticks'),
  'tempura paint': uses('paint'),
};

test.each([
  ['no child', null],
  ['a child of 1', 1],
  ['a child of 3', 3],
  ['a child of 6', 6],
])(
  'with %s, at least 38 of 40 phrases put something acceptable in the first three cards',
  (_, age) => {
    const queries = Object.keys(ACCEPTS);
    const missed = queries.filter(
      query => !firstCards(query, age).some(ACCEPTS[query]),
    );

    expect(queries).toHaveLength(40);
    expect(missed).toEqual(missed.slice(0, 2));
  },
);

test.each([
  ['under the sea', 3, about(/\bsea\b/i)],
  ["grandmother's footsteps", 6, about(/Red Light/)],
  ['pass the parcel', 3, about(/Hot Potato/)],
  ['hide and seek', 1, about(/Peek/)],
  ['hideandseek', 6, about(/Hide-and-Seek/)],
  ['bluey', 3, teaches('Imagination')],
])('%s finds a fitting game at age %i', (query, age, accepts) => {
  expect(firstCards(query, age).filter(suits(age)).some(accepts)).toBe(true);
});

test.each(LEFT_OUT.map(thing => [listOf(thing.said)[0], thing]))(
  '%s is explained by each of its names, with games for every age',
  (name, {said, why}) => {
    expect(listOf(said).filter(phrase => find(phrase).leftOut !== why)).toEqual(
      [],
    );
    const unserved = range(7, 1).filter(
      age => !find(name, {age}).close?.activities.every(suits(age)),
    );
    expect(unserved).toEqual([]);
  },
);

test('typing the title of an activity never brings up a safety line', () => {
  const keystrokes = catalogue.activities.flatMap(({title}) =>
    range(title.length, 1).map(length => title.slice(0, length)),
  );
  expect(keystrokes.filter(query => find(query).leftOut)).toEqual([]);
});

test('every theme, equivalent and emoji leads somewhere', () => {
  const phrases = [...SUBJECTS, ...THEMES]
    .map(({said}) => said)
    .concat(Object.values(EQUIVALENTS))
    .flatMap(listOf);
  const pictures = [...Object.values(EMOJI).join('')];
  expect(
    [...phrases, ...pictures].filter(query => firstCards(query).length === 0),
  ).toEqual([]);
});

test('subjects name real skills', () => {
  expect(SKILLS).toEqual(
    expect.arrayContaining(SUBJECTS.flatMap(({skills = []}) => skills)),
  );
});
