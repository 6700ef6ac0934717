import {familyOf} from '../support/families';
import {
  describeChild,
  heading,
  labeled,
  launch,
  tap,
  text,
  type,
  valueOf,
} from './support/app';
import {ADA, EDIT_ENTRY, ENTRY, FAMILY, GAME} from './support/family';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

/** One character as a person counts, however large. */
const pileOfAccents = size => 'e'.padEnd(size, '\u0301');

test('the 50th child is welcome, and a 51st is refused before anything is typed', async () => {
  const children = Array.from({length: 49}, (_, at) => ({...ADA, id: `${at}`}));
  const {storage} = await launch(familyOf({children}));
  await tap('Children', 'Add a child');
  await describeChild('Zoë');
  await tap('Save', 'Add a child');

  expect(text(/keeps up to 50 children/)).toBeOnTheScreen();
  expect(labeled('Save')).not.toBeOnTheScreen();
  expect(await storage.load('children')).toHaveLength(50);
});

test('a search of 200 characters works, and a longer one is kept and explained', async () => {
  const longest = GAME.title.padEnd(200, '.');
  await launch(FAMILY);
  await type('Search activities', longest);
  expect(heading('Results')).toBeOnTheScreen();

  for (const query of [`${longest}.`, longest.repeat(5_000)]) {
    await type('Search activities', query);
    expect(text(/too long. Keep it to 200 characters/)).toBeOnTheScreen();
    expect(valueOf('Search activities')).toBe(query);
  }
});

test('a name that is too long or too large is kept and refused, and one of 30 is saved whole', async () => {
  const longest = 'a'.repeat(29) + FAMILY_EMOJI;
  const {storage} = await launch();
  for (const [name, count] of [
    [`a${longest}`, '31/30'],
    [pileOfAccents(1_001), 'Too long'],
  ]) {
    await describeChild(name);
    await tap('Save');
    expect(text('Keep the name to 30 characters or fewer')).toBeOnTheScreen();
    expect(text(count)).toBeOnTheScreen();
    expect(valueOf('Name or nickname')).toBe(name);
    expect(await storage.keys()).toEqual([]);
  }

  await type('Name or nickname', ` ${longest} `);
  await tap('Save');
  expect(await storage.load('children')).toMatchObject([{name: longest}]);
});

test('a note that is too long or too large is kept and refused, and one of 280 is saved whole', async () => {
  const longest = 'a'.repeat(279) + FAMILY_EMOJI;
  const {storage} = await launch(FAMILY);
  await tap('History', EDIT_ENTRY);
  for (const [note, count] of [
    [`a${longest}`, '281/280'],
    [pileOfAccents(10_001), 'Too long'],
  ]) {
    await type('Note', note);
    await tap('Save');
    expect(text('Keep the note to 280 characters or fewer')).toBeOnTheScreen();
    expect(text(count)).toBeOnTheScreen();
    expect(valueOf('Note')).toBe(note);
    expect(await storage.load('history')).toEqual([ENTRY]);
  }

  await type('Note', longest);
  expect(text('280/280')).toBeOnTheScreen();
  await tap('Save');
  expect(await storage.load('history')).toEqual([{...ENTRY, note: longest}]);
});
