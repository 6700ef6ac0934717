import fc from 'fast-check';
import {createSearch} from '../../rules/search/search';
import {
  finderFor,
  scopeFor,
  searching,
  smallCatalogue,
  supply,
  titles,
} from './smallCatalogue';

describe('what matches', () => {
  const find = searching([
    {title: "What's in the Bag"},
    {title: 'Hide-and-Seek'},
    {
      title: 'Piñata',
      description: 'Tear strips.',
      skills: ['Hand control'],
      supplies: [
        supply('paper', {label: 'Two sheets', alternatives: ['glue']}),
      ],
      summary: 'Festive.',
      keywords: ['fiesta'],
      moments: ['waiting'],
    },
  ]);

  test.each(['pinata', 'strip', 'control', 'sheets', 'paper', 'tea PIÑ pap'])(
    '%s is found in the four fields',
    query => {
      expect(titles(find(query).exact)).toEqual(['Piñata']);
    },
  );

  test.each([
    ['an alternative', 'glue'],
    ['the summary', 'festive'],
    ['a keyword', 'fiesta'],
    ['a moment', 'waiting'],
    ['the middle of a word', 'trips'],
    ['only some of the words', 'paper bag'],
  ])('%s makes no exact hit', (_, query) => {
    expect(find(query).exact).toEqual([]);
  });

  test.each(['what’s', "what's", 'WHATS ', 'what´s'])(
    '%s loses its apostrophe',
    query => {
      expect(titles(find(query).exact)).toEqual(["What's in the Bag"]);
    },
  );

  test.each([
    'paper?',
    'pápér',
    'pa\u0301per',
    'ＰＡＰＥＲ',
    'pa\u00adper',
    '\u00a0paper\n',
    'paper ❤️',
  ])('%j is the same as paper', query => {
    expect(find(query)).toEqual(find('paper'));
  });

  test('other punctuation splits words', () => {
    expect(titles(find('seek/hide').exact)).toEqual(['Hide-and-Seek']);
  });

  test.each(['', '(', '*', '   ', '’', '\\', '\ud83d'])(
    '%j means the whole list',
    query => {
      expect(find(query)).toBeNull();
    },
  );
});

describe('order', () => {
  test('title hits lead, and among equals those that fit the child', () => {
    const find = searching([
      {title: 'Old mention', description: 'A drum.', ageMin: 5},
      {title: 'Young mention', description: 'A drum.'},
      {title: 'Old Drum', ageMin: 5},
      {title: 'Young Drum'},
    ]);
    expect(titles(find('drum', {age: 2}).exact)).toEqual([
      'Young Drum',
      'Old Drum',
      'Young mention',
      'Old mention',
    ]);
  });

  test('then the moment that was named, then whole words', () => {
    const find = searching([
      {title: 'Prefix', description: 'Sit in the cardboard.'},
      {title: 'Word', description: 'Put a bear in the toy car.'},
      {title: 'Moment', description: 'Sing in the car.', moments: ['car']},
    ]);
    expect(titles(find('in the car').exact)).toEqual([
      'Moment',
      'Word',
      'Prefix',
    ]);
  });

  test('a title with one of the words beats a title with none', () => {
    const find = searching([
      {title: 'Masks', description: 'Cut paper.'},
      {title: 'Paper Chains', description: 'Cut strips.'},
    ]);
    expect(titles(find('cut paper').exact)).toEqual(['Paper Chains', 'Masks']);
  });
});

test('a later search leaves an earlier result alone', () => {
  const find = searching([{title: 'Drum'}, {title: 'Tag'}]);
  const first = find('drum');
  find('tag');
  expect(titles(first.exact)).toEqual(['Drum']);
});

test('a scope is asked once about each activity, and a new scope afresh', () => {
  const {find} = createSearch(
    smallCatalogue(
      [1, 1, 1, 1, 1, 5].map(ageMin => ({title: `Drum ${ageMin}`, ageMin})),
    ),
  );
  const scope = scopeFor({allowed: jest.fn(() => true)});
  ['d', 'dr', 'dru'].forEach(query => find(query, scope));
  expect(scope.allowed).toHaveBeenCalledTimes(6);

  const older = scopeFor({allowed: ({ageMin}) => ageMin > 1});
  expect(titles(find('dru', older).exact)).toEqual(['Drum 5']);
  expect(find('dru', scope).exact).toHaveLength(6);
});

test('the text is not read until it is needed, and then only once', () => {
  const catalogue = smallCatalogue([{title: 'Tag'}]);
  const get = jest.fn(() => 'Run.');
  Object.defineProperties(catalogue.activities[0], {
    description: {get},
    summary: {get},
  });
  const search = createSearch(catalogue);
  expect(get).not.toHaveBeenCalled();
  search.prepare();
  get.mockClear();
  expect(search.find('run', scopeFor()).exact).toHaveLength(1);
  expect(get).not.toHaveBeenCalled();
});

describe('against a plain reading of the rule', () => {
  const plainWords = text =>
    text
      .normalize('NFD')
      .replace(/[\u0300-\u036f'’]/g, '')
      .toLowerCase()
      .split(/[^a-zя0-9]+/)
      .filter(Boolean);
  const hasAll = (texts, query) =>
    plainWords(query).every(term =>
      texts.flatMap(plainWords).some(word => word.startsWith(term)),
    );

  const unit = fc.constantFrom(..."aabbpPéÉeя2   -’'.(🎈");
  const text = maxLength => fc.string({unit, maxLength, size: 'max'});
  const activity = fc.record({
    title: text(10),
    description: text(30),
    summary: text(10),
    skills: fc.array(text(8), {maxLength: 2}),
    moments: fc.subarray(['bath', 'bedtime']),
    supplies: fc.array(
      text(8).map(label => supply('paper', {label})),
      {maxLength: 1},
    ),
    ageMin: fc.integer({min: 1, max: 7}),
    mess: fc.constantFrom('low', 'high'),
  });
  const queries = fc.array(
    text(5).filter(query => plainWords(query).length > 0),
    {minLength: 10},
  );

  test('the hits are the same, and in order', () => {
    fc.assert(
      fc.property(
        fc.array(activity, {maxLength: 80, size: 'max'}),
        queries,
        (activities, typed) => {
          const catalogue = smallCatalogue(activities);
          const find = finderFor(catalogue);
          const allowed = ({mess}) => mess === 'low';
          for (const query of typed) {
            const expected = catalogue.activities
              .filter(allowed)
              .filter(({title, description, skills, supplies}) =>
                hasAll(
                  [
                    title,
                    description,
                    ...skills,
                    ...supplies.flatMap(({label}) => [label, 'Paper']),
                  ],
                  query,
                ),
              );
            const {exact} = find(query, {age: 3, allowed});
            const tiers = exact.map(
              ({title, ageMin}) =>
                (hasAll([title], query) ? 0 : 2) + (ageMin <= 3 ? 0 : 1),
            );
            expect(exact.map(({id}) => id).sort()).toEqual(
              expected.map(({id}) => id).sort(),
            );
            expect(tiers).toEqual([...tiers].sort());
          }
        },
      ),
      {seed: 1, numRuns: 40},
    );
  });
});
