import {HAZARD_CASES} from './hazardCases';
import {GOOD, lists, refusalsOf, supply, withStep} from './project';

test('all 34 hazards have rules and cases', () => {
  const topics = [...new Set(lists.hazards.map(rule => rule.topic))];
  expect(topics).toHaveLength(34);
  expect(Object.keys(HAZARD_CASES)).toEqual(topics);
});

describe.each(Object.entries(HAZARD_CASES))('%s', (topic, cases) => {
  test.each(cases)('"%s" %s', (step, verdict, ...hazards) => {
    expect(refusalsOf(withStep(step, {ageMin: 1, hazards}))).toContain(
      `${verdict} (${topic})`,
    );
  });
});

test.each([
  ['title', {title: 'Magnet Faces'}],
  ['summary', {summary: 'Use a magnet.'}],
  ['description', {description: 'Use a magnet. It is fun.'}],
  ['benefits 1', {benefits: ['Magnets are fun.', GOOD.benefits[1]]}],
  ['supplies 1', {supplies: [supply('toys', {label: 'A magnet'})]}],
  ['say 2', {say: ['Look!', 'A magnet!']}],
  ['easier', {easier: 'Use a magnet.'}],
  ['harder', {harder: 'Use a magnet.'}],
  ['olderChild', {ageMax: 5, olderChild: 'Use a magnet.'}],
  ['safetyNote', {safetyNote: 'Do not use a magnet.'}],
  ['keywords 3', {keywords: ['faces', 'mimic', 'magnets']}],
])('scans %s', (field, changes) => {
  expect(refusalsOf(changes)).toContain(`${field}: "magnet`);
});

test.each([
  'Mix a taste-safe color.',
  'Relax, as this is completely safe.',
  'Let them play unsupervised.',
  'Leave your child to it.',
  'Start it off while you shower.',
  'Repeat it to raise their IQ.',
  'Print out a face.',
  'Ask another adult to join.',
  'Copy his or her face.',
  'Pick a favourite face.',
  'Mix a taste\u2011safe color.',
  'Mix a taste\u2013safe color.',
  'Tap a bal\u2060loon.',
  'Fill the bucket with 1.5 cups of water.',
  'Try tying it under their chin.',
  'Try lying in the road.',
  'Try going swimming.',
])('refuses the phrase in "%s"', step => {
  expect(refusalsOf(withStep(step))).toMatch(/^steps 2: .* is not allowed/m);
});

test.each([
  'Tickle their belly button.',
  'Stick out your tongue, then stick it on your lip.',
  'Float like a hot-air balloon.',
  'Sit on the bed and yawn.',
  'Sing "hop, little bunny" and make your hand hop.',
  'Blow out a pretend candle.',
  'Blow a raspberry and make a fish face.',
  'Sink slowly to the floor.',
  'Find the face that matches, then a lighter one.',
  'Keep hoping that it leaves a smile.',
  'Lift your arms and swing them.',
])('lets "%s" through at age 1', step => {
  expect(refusalsOf(withStep(step, {ageMin: 1}))).toBe('');
});

test('an innocent phrase clears only its own use of the word', () => {
  const step = 'Put a button on their belly button.';
  expect(refusalsOf(withStep(step))).toContain('"button" needs a warning');
});

test.each([
  'Bake the flour in a pretend oven.',
  'Draw in the flour, away from the stove.',
])('an innocent phrase lifts no ban in "%s"', step => {
  expect(refusalsOf(withStep(step, {supplies: [supply('flour')]}))).toContain(
    '"flour" is not allowed',
  );
});

test.each([
  [
    'a declared warning',
    withStep('Look out of the window.', {hazards: ['W-window']}),
  ],
  [
    "a supply's warning",
    withStep('Stack the coins.', {supplies: [supply('coins')]}),
  ],
  ['an age past the warning', withStep('Point at an object.')],
  [
    'blunt scissors at 3',
    withStep('Let your child snip.', {
      supplies: [supply('scissors', {label: 'Blunt scissors'})],
    }),
  ],
  [
    "the adult's scissors at 1",
    withStep('Snip a star yourself.', {
      ageMin: 1,
      supplies: [
        supply('scissors', {label: 'Scissors, for you only', adultOnly: true}),
      ],
    }),
  ],
  [
    'real baking',
    withStep('Stir the flour into a dough. Put it in the oven yourself.', {
      supplies: [supply('flour', {label: 'Flour (wheat-free if needed)'})],
      hazards: ['W-heat'],
    }),
  ],
])('accepts a hazard with %s', (_name, changes) => {
  expect(refusalsOf(changes)).toBe('');
});

describe('exceptions', () => {
  const excusing = (word, step, changes) =>
    refusalsOf(
      withStep(step, {
        exceptions: [{word, reason: 'It is only a story.'}],
        ...changes,
      }),
    );

  test('excuse a false hit, in any form of the word', () => {
    expect(excusing('Candle', 'Blow out five finger candles.')).toBe('');
    expect(excusing('teddy', 'Sing about a teddy.')).toBe('');
  });

  test('excuse no other word', () => {
    expect(excusing('candle', 'Blow candles on the stairs.')).toMatch(
      /^steps 2: "stairs" is not allowed/,
    );
  });

  test('are refused when stale', () => {
    expect(excusing('candle', 'Wink.')).toMatch(/^exceptions 1: .* stale/);
  });

  test('need a reason', () => {
    expect(refusalsOf({exceptions: [{word: 'candle'}]})).toContain(
      'exceptions 1 reason: This field is missing',
    );
  });

  test.each(['balloon', 'water beads', 'magnet', 'button battery'])(
    'cannot excuse %s',
    word => {
      const refusals = excusing(word, `Hold the ${word}.`);
      expect(refusals).toContain(`"${word}" is not allowed`);
    },
  );

  test('cannot excuse a real supply', () => {
    const refusals = excusing('flour', 'Draw in the flour.', {
      supplies: [supply('flour')],
    });
    expect(refusals).toContain('"flour" is not allowed');
    expect(refusals).toContain('cannot be excused');
  });

  test("cannot excuse a hazard in a supply's label", () => {
    const supplies = [supply('toys', {label: 'Ten marbles'})];
    expect(excusing('marble', 'Roll them.', {supplies})).toContain(
      'supplies 1: "marbles" is unsafe below age 4',
    );
  });
});

describe('abilities', () => {
  test.each([
    [2, 'Let your child run to you.'],
    [3, 'Ask them to jump.'],
    [3, 'Have your child sort the faces.'],
    [3, 'Let them count the faces.'],
    [4, 'Have your child catch the ball.'],
    [4, 'Let them cut along the line.'],
    [4, 'Ask your child to name each color.'],
    [4, 'Have them count to five.'],
    [4, 'Let your child continue the pattern.'],
    [5, 'Hop to the wall on one foot.'],
    [5, 'Ask them to find a word that rhymes.'],
    [5, 'Have your child count to 10.'],
    [5, 'Ask them to name the letter.'],
    [5, 'Play Simon Says.'],
    [6, 'Let your child skip to you.'],
    [6, 'Help them sound out each name.'],
    [6, 'Have them add up the points.'],
    [7, 'Ask your child to write a sentence.'],
    [7, 'Ask for their left hand.'],
    [7, 'Plan a strategy.'],
    [7, 'Try jumping rope.'],
  ])('age %i is the youngest for "%s"', (age, step) => {
    const at = ageMin => refusalsOf(withStep(step, {ageMin}));
    expect(at(age - 1)).toContain(`asks too much below age ${age}`);
    expect(at(age)).not.toContain('asks too much');
  });

  test('do not bind harder or olderChild', () => {
    const hop = 'Hop on one foot.';
    expect(refusalsOf({ageMax: 5, harder: hop, olderChild: hop})).toBe('');
  });

  test('let age 1 walk, but not in the easier version', () => {
    const walk = 'Let your child walk to you.';
    expect(refusalsOf(withStep(walk, {ageMin: 1}))).toBe('');
    expect(refusalsOf({ageMin: 1, easier: walk})).toContain(
      'easier: "walk" asks too much',
    );
  });
});
