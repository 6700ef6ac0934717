import {refusalsOf, supply, withStep} from './project';

const using = (...ids) => ({supplies: ids.map(id => supply(id))});
const atTwo = (...supplies) => ({ageMin: 2, ageMax: 5, supplies});
const adultTape = supply('tape', {
  label: 'Tape, for you only',
  adultOnly: true,
});

describe('supplies', () => {
  test.each([
    ['supplies 1: "lava" is not a known material', using('lava')],
    [
      'supplies 1: "lava" is not a known material',
      atTwo(supply('socks', {alternatives: ['lava']})),
    ],
    ['supplies 1: coins is unsafe below age 3', atTwo(supply('coins'))],
    [
      'supplies 1: coins is unsafe below age 3',
      atTwo(supply('coins', {optional: true})),
    ],
    [
      'supplies 1: coins is unsafe below age 3',
      atTwo(supply('socks', {alternatives: ['coins']})),
    ],
    [
      'supplies 1: socks is its own alternative',
      atTwo(supply('socks', {alternatives: ['socks']})),
    ],
    ['supplies 2: socks is listed twice', using('socks', 'socks')],
    [
      'supplies: 5 supplies are required',
      using('socks', 'towel', 'paper', 'tray', 'pots'),
    ],
    [
      'supplies 1: bread can carry an allergen',
      atTwo(supply('bread', {label: 'A slice of bread'})),
    ],
    [
      'supplies 1: The label does not say',
      atTwo({...adultTape, label: 'Tape'}),
    ],
    [
      'supplies 1: bread can carry an allergen',
      atTwo(supply('bread', {label: '2 or 3 slices of bread'})),
    ],
    [
      'supplies 1: The label does not say',
      atTwo({...adultTape, label: 'Tape for you and your child'}),
    ],
    [
      'supplies 1: "glass" is for the adult alone',
      atTwo(supply('plastic-cups', {label: 'A glass'})),
    ],
    [
      'supplies 1: "pencil" is missing from the supplies',
      atTwo(supply('paper', {label: 'Paper and a pencil'})),
    ],
    [
      'steps 2: "tape" is adultOnly',
      withStep('Let your child peel off the tape.', atTwo(adultTape)),
    ],
    [
      'olderChild: "tape" is adultOnly',
      {...atTwo(adultTape), olderChild: 'Hold the tape.'},
    ],
    [
      'steps 2: "pillows" is missing from the supplies',
      withStep('Pile up the pillows.'),
    ],
    [
      'steps 2: "paper towel" is missing from the supplies',
      withStep('Wave a paper towel.', using('paper', 'towel')),
    ],
    [
      'steps 2: "beads" is not on the list of materials',
      withStep('Line up beads.', {hazards: ['W-small']}),
    ],
    [
      'harder: "foil" is unsafe below age 3',
      {...atTwo(), harder: 'Add some foil.'},
    ],
    ['harder: "foil" comes without its warning', {harder: 'Add some foil.'}],
    [
      'hazards: With its supplies, this has 5 warnings',
      {...using('stones', 'playdough'), hazards: ['W-sun']},
    ],
  ])('refuses with %s', (refusal, changes) => {
    expect(refusalsOf(changes)).toContain(refusal);
  });

  test.each([
    ['a ball made of socks', withStep('Roll the ball.', using('socks'))],
    [
      'a paper towel alone',
      withStep('Wave a paper towel.', using('paper-towels')),
    ],
    ["the adult's tape", withStep('Tape it down.', atTwo(adultTape))],
    [
      'a swap in the label',
      atTwo(supply('bread', {label: 'Bread, or 2 crackers'})),
    ],
    ['a harmless extra in a variation', {harder: 'Peek over a towel.'}],
  ])('accepts %s', (_name, changes) => {
    expect(refusalsOf(changes)).toBe('');
  });
});

describe('moments', () => {
  const running = {skills: ['Playing together', 'Running and jumping']};

  test.each([
    ['cooking', 'lacks W-kitchen', {}],
    ['cooking', 'has the adult join in', using('pots')],
    ['cooking', 'needs close watching (W-water)', using('water')],
    ['cooking', 'needs close watching (W-small)', using('coins')],
    ['cooking', 'needs close watching (W-eat)', using('bread')],
    ['cooking', 'needs close watching (W-taste)', atTwo(supply('paint'))],
    ['lying-down', 'needs close watching (W-cord)', using('string')],
    ['lying-down', 'needs close watching (W-sharp)', using('scissors')],
    ['lying-down', 'needs close watching', {hazards: ['W-plastic']}],
    ['lying-down', 'is outdoor only', {setting: 'outdoor'}],
    ['car', 'lacks W-car', {}],
    ['car', 'lacks "setting: either"', {setting: 'indoor'}],
    ['waiting', 'needs more than paper', using('blanket')],
    ['bedtime', 'burns energy', {moments: ['bedtime', 'energy']}],
    ['bedtime', 'has running and jumping', running],
    ['bedtime', 'makes a mess', {mess: 'medium'}],
    ['bath', 'does not require the bath supply', {}],
  ])('%s does not fit an activity that %s', (moment, reason, changes) => {
    expect(refusalsOf({moments: [moment], ...changes})).toContain(
      `moments: "${moment}" does not fit an activity that ${reason}`,
    );
  });

  test('a car game has no supplies, even optional ones', () => {
    const supplies = [supply('paper', {optional: true})];
    expect(
      refusalsOf({moments: ['car'], hazards: ['W-car'], supplies}),
    ).toContain('supplies: A car game has no supplies');
  });

  test('bedtime has no chase', () => {
    expect(
      refusalsOf(withStep('Chase your child.', {moments: ['bedtime']})),
    ).toContain('"chase" is not allowed');
  });

  test.each([
    ['cooking', {...using('crayons'), hazards: ['W-kitchen'], adult: 'nearby'}],
    ['lying-down', using('blanket')],
    ['car', {hazards: ['W-car']}],
    ['waiting', using('paper', 'pencil')],
    ['bedtime', using('picture-books')],
    ['bath', using('bath')],
    ['energy', {hazards: ['W-space']}],
  ])('accepts %s where it fits', (moment, changes) => {
    expect(refusalsOf({moments: [moment], ...changes})).toBe('');
  });
});
