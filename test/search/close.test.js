import fc from 'fast-check';
import {range} from '../../utils/lists';
import {searching, supply, titles} from './smallCatalogue';

const find = searching([
  {
    title: 'Finger Painting',
    supplies: [supply('paint')],
    category: 'Make',
    mess: 'high',
    ageMax: 4,
  },
  {title: 'Collage', supplies: [supply('glue')], category: 'Make', ageMin: 3},
  {title: 'Figure Eights', moments: ['energy'], setting: 'outdoor', ageMin: 4},
  {
    title: 'Shadow Puppets',
    supplies: [supply('flashlight')],
    moments: ['bedtime'],
  },
  {title: 'Hopscotch', emoji: '👣', ageMin: 5, durationMin: 30},
  {title: 'Simon Says', playersMax: 8, difficulty: 'easy', setupMin: 0},
  {title: 'I Spy', moments: ['car', 'waiting'], durationMin: 5},
  {title: 'Nesting Cups', moments: ['cooking'], adult: 'nearby', ageMax: 2},
  {title: 'Paper Airplanes', keywords: ['paper planes'], ageMin: 5},
  {title: 'Twig House', supplies: [supply('sticks')], durationMin: 60},
  {title: "Doctor's Office", moments: ['lying-down']},
  {title: 'Worm Charming'},
  {title: 'Dinosaur Dig'},
  {title: 'Rolling', supplies: [supply('soft-ball')], ageMax: 2},
  {title: 'Volleyball', supplies: [supply('soft-ball')], ageMin: 5},
]);
const closeTitles = (query, options) =>
  titles(find(query, options).close?.activities);

describe.each(
  Object.entries({
    endings: {dinosaurs: 'Dinosaur Dig', digging: 'Dinosaur Dig'},
    'British words': {
      torches: 'Shadow Puppets',
      aeroplanes: 'Paper Airplanes',
      'on the aeroplane': 'I Spy',
    },
    'joined and split words': {
      'hop scotch': 'Hopscotch',
      simonsays: 'Simon Says',
      'bed time': 'Shadow Puppets',
      roadtrip: 'I Spy',
    },
    fillers: {'some fun puppet ideas for my kids': 'Shadow Puppets'},
    typos: {
      pupets: 'Shadow Puppets',
      sahdow: 'Shadow Puppets',
      jopscotch: 'Hopscotch',
      bedtiem: 'Shadow Puppets',
      'docters office': "Doctor's Office",
    },
    'sound-alikes': {
      dynosore: 'Dinosaur Dig',
      'fingure paints': 'Finger Painting',
      'eye spy': 'I Spy',
      'paper plains': 'Paper Airplanes',
    },
    'unfinished words': {'games with dinos': 'Dinosaur Dig', restau: 'I Spy'},
    moments: {
      'burning off energy': 'Figure Eights',
      'while making dinner': 'Nesting Cups',
      'I’m exhausted': "Doctor's Office",
    },
    facts: {
      backyard: 'Figure Eights',
      messy: 'Finger Painting',
      'on her own': 'Nesting Cups',
      playdate: 'Simon Says',
      bored: 'Simon Says',
    },
    times: {quick: 'I Spy', 'half an hour': 'Hopscotch', '1hr': 'Twig House'},
    themes: {'creepy crawlies': 'Worm Charming', 'T-Rex': 'Dinosaur Dig'},
    emoji: {'🦖': 'Dinosaur Dig', '👣': 'Hopscotch', '🏃🏽‍♀️': 'Figure Eights'},
    equivalents: {'lolly sticks': 'Twig House', watercolors: 'Finger Painting'},
  }),
)('%s', (_, cases) => {
  test.each(Object.entries(cases))('%s leads with %s', (query, title) => {
    expect(closeTitles(query)[0]).toBe(title);
  });
});

test.each([
  ['18 months', 'age 1'],
  ['18m', 'age 1'],
  ['6 mo', 'age 1'],
  ['under 2s', 'age 1'],
  ['1.5 years', 'age 1'],
  ['2½', 'age 2'],
  ['todler', 'age 2'],
  ['4yo', 'age 4'],
  ['four-year-olds', 'age 4'],
  ['aged 11', 'age 7'],
  ['a 2 and a 5 year old', 'ages 2–5'],
  ['2 min', 'up to 5 min'],
  ['20m', 'up to 20 min'],
  ['forty five minutes', 'up to 45 min'],
  ['over 30 mins', '30 min or more'],
  ['torch', '“flashlight”'],
  ['shaddow pupets', '“shadow puppets”'],
  ['cups for 14 months while I cook', '“cups” · age 1 · While I cook'],
  ['too hot to go outside', 'indoors'],
  ['20 minutes of peace', 'up to 20 min · independent play'],
  ['wirm', '“worm”'],
  ['crafts without glue', '“arts and crafts” · no glue'],
])('%s is read as %s', (query, reading) => {
  expect(find(query).close.reading).toBe(reading);
});

test('a typed age holds, even when nothing on the topic is that young', () => {
  const {activities, reading} = find('hopscotch for 18 months').close;
  expect(reading).toBe('age 1');
  expect(activities.filter(({ageMin}) => ageMin > 1)).toEqual([]);
});

test('a time gives way to the topic, and leaves the reading', () => {
  expect(find('quick hopscotch').close.reading).toBe('“hopscotch”');
});

test('when the best matches are for other ages, the child gets the next best first', () => {
  const search = searching([
    {title: 'Freeze Dance', ageMin: 3},
    {title: 'Scarf Dance'},
  ]);
  const at = age => titles(search('freeze dances', {age}).close.activities);
  expect(at(4)).toEqual(['Freeze Dance']);
  expect(at(1)).toEqual(['Scarf Dance', 'Freeze Dance']);
});

test('beside an unknown word, only a word of a title or a table counts', () => {
  const search = searching([{title: 'Babble', keywords: ['serve and return']}]);
  expect(search('mortgage return').close).toBeNull();
  expect(titles(search('pokemon babble').close.activities)).toEqual(['Babble']);
});

test('what is ruled out stays out', () => {
  expect(closeTitles('crafts without glue')).toEqual(['Finger Painting']);
  expect(closeTitles('no glue or paint')).not.toContain('Finger Painting');
});

test('the terms highlight the word that was meant', () => {
  expect(find('a torch').close.terms).toContain('flashlight');
});

test.each([
  'asdf',
  'qwerty',
  'xyzzy blorp',
  '98765',
  'zz',
  'wert',
  'cufs',
  'wormcups',
  '折り紙',
  '💩',
])('%s finds nothing', query => {
  expect(find(query)).toMatchObject({exact: [], close: null, leftOut: null});
});

test.each([
  [4, ['Banging']],
  [5, []],
])('with %i exact hits the close matches are %j', (count, expected) => {
  const drums = range(count).map(() => ({title: 'Drum'}));
  const {close} = searching([...drums, {title: 'Banging', keywords: ['drum']}])(
    'drum',
  );
  expect(titles(close?.activities)).toEqual(expected);
});

describe('something left out for safety', () => {
  test.each(['balloons', 'baloon games', 'ballo', '🎈'])(
    '%s gets a reason, and games for the child',
    query => {
      expect(find(query).leftOut).toMatch(/balloons.*choke/);
      expect(closeTitles(query, {age: 1})).toEqual(['Rolling']);
      expect(closeTitles(query, {age: 6})).toEqual(['Volleyball']);
    },
  );

  test('is explained however many exact hits there are', () => {
    const mentions = range(5).map(() => ({title: 'Puff Like a Balloon'}));
    const result = searching([...mentions, {title: 'Volleyball'}])('balloon');
    expect(result.leftOut).toMatch(/balloons/);
    expect(titles(result.close.activities)).toEqual(['Volleyball']);
  });

  test('is explained when the filters hide every game', () => {
    expect(find('slime', {allowed: () => false})).toMatchObject({
      close: null,
      leftOut: expect.stringMatching(/borax/),
    });
  });

  test.each(['hot air balloon', 'no balloons', 'bean bag'])(
    '%s is not one',
    query => {
      expect(find(query).leftOut).toBeNull();
    },
  );
});

test('for any query, the group is short, filtered, new and led by what fits', () => {
  const word = fc.oneof(
    fc.constantFrom(
      ...'no or paint ball 2 and min years slime toddler car quick 🎨 constructor __proto__'.split(
        ' ',
      ),
    ),
    fc.string({unit: 'binary', maxLength: 4}),
  );
  const allowed = ({mess}) => mess === 'low';
  fc.assert(
    fc.property(
      fc.array(word, {maxLength: 5}),
      fc.constantFrom(1, 1, 1, 500),
      (words, times) => {
        const result = find(`${words.join(' ')} `.repeat(times), {
          age: 3,
          allowed,
        });
        const group = result?.close?.activities ?? [];
        const misfits = group.map(
          ({ageMin, ageMax}) => ageMin > 3 || ageMax < 3,
        );
        expect(group.length).toBeLessThanOrEqual(8);
        expect(
          group.filter(
            activity => !allowed(activity) || result.exact.includes(activity),
          ),
        ).toEqual([]);
        expect(misfits).toEqual([...misfits].sort());
        expect(result?.close?.reading).not.toBe('');
      },
    ),
    {seed: 1, numRuns: 600},
  );
});
