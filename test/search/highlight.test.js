import fc from 'fast-check';
import {highlight, matchExcerpt} from '../../rules/search/highlight';
import {wordsOf} from '../../utils/fold';
import {smallCatalogue, supply} from './smallCatalogue';

const marked = (text, terms) =>
  highlight(text, terms)
    .map(run => (run.hit ? `[${run.text}]` : run.text))
    .join('');

test.each([
  ['Paper and newspaper', ['pap'], '[Pap]er and newspaper'],
  ['Paper', ['p', 'pape'], '[Pape]r'],
  ['What’s That?', ['whats', 'that'], '[What’s] [That]?'],
  ["'Bears' den", ['bears'], "'[Bears]' den"],
  ['Piñata', ['pin'], '[Piñ]ata'],
  ['Pin\u0303ata', ['pin'], '[Pin\u0303]ata'],
  ['🎈Hide-and-Seek', ['seek', 'hi'], '🎈[Hi]de-and-[Seek]'],
  ['Tag', [], 'Tag'],
])('%s with %j is %s', (text, terms, expected) => {
  expect(marked(text, terms)).toBe(expected);
});

test('the runs always join back into the text', () => {
  const anyText = fc.oneof(
    fc.string({unit: 'binary'}),
    fc.string({unit: fc.constantFrom(...'aÉ½ﬁİ ’-\u0301🎈')}),
  );
  fc.assert(
    fc.property(anyText, text => {
      const runs = highlight(
        text,
        wordsOf(text).map(word => word.slice(0, 2)),
      );
      expect(runs.map(run => run.text).join('')).toBe(text);
    }),
    {seed: 1, numRuns: 500},
  );
});

describe('the excerpt', () => {
  const catalogue = smallCatalogue([
    {
      title: 'Sock Toss',
      description:
        'Rolled socks are soft enough to throw indoors and land with a good thump. Every hit earns a step back, so the game grows with practice.',
      skills: ['Focus and self-control'],
      supplies: [supply('flashlight', {label: 'A light'})],
      keywords: ['basketball'],
    },
  ]);

  test.each([
    [['sock'], null],
    [['zebra'], null],
    [[], null],
    [
      ['rolled'],
      'Rolled socks are soft enough to throw indoors and land with a good…',
    ],
    [
      ['sock', 'a', 'thump'],
      '…and land with a good thump. Every hit earns a step back, so the game…',
    ],
    [
      ['practice'],
      '…thump. Every hit earns a step back, so the game grows with practice.',
    ],
    [['control'], 'Focus and self-control'],
    [['flash'], 'Flashlight'],
    [['basketball'], 'basketball'],
  ])('for %j is %j', (terms, expected) => {
    expect(matchExcerpt(catalogue.activities[0], terms, catalogue)).toBe(
      expected,
    );
  });
});
