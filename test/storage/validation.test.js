import {NAME_LIMIT, NOTE_LIMIT} from '../../config/limits';
import {log} from '../../utils/log';
import {createMemoryStorage} from '../support/memoryStorage';
import {
  append,
  child,
  entry,
  FAMILY,
  FIRST_RUN,
  openStore,
  ticks,
  TRACE_OF_BEN,
  untroubled,
} from './family';

jest.mock('../../utils/log');
beforeEach(() => log.mockClear());

const BEN = child('id-ben', 'Benedict');
const PLAY = entry('e', 'id-ben', 'giggled');

const familyFrom = async stored =>
  (await openStore(createMemoryStorage(stored))).getSnapshot().family;

describe.each([
  ['children', 'no id', {...BEN, id: ''}],
  ['children', 'a blank name', {...BEN, name: ' '}],
  ['children', 'a huge name', {...BEN, name: 'x'.repeat(NAME_LIMIT.raw + 1)}],
  ['children', 'month 13', {...BEN, birthMonth: 13}],
  ['children', 'a year as text', {...BEN, birthYear: '2023'}],
  ['history', 'null', null],
  ['history', 'no id', {...PLAY, id: ''}],
  ['history', 'no child', {...PLAY, childId: 7}],
  ['history', 'no activity', {...PLAY, activityId: null}],
  ['history', 'no date', {...PLAY, completedAt: 'yesterday'}],
  ['history', 'hour 25', {...PLAY, completedAt: '2027-01-07T25:00:00Z'}],
  ['history', '0 stars', {...PLAY, rating: 0}],
  ['history', '6 stars', {...PLAY, rating: 6}],
  ['history', 'half a star', {...PLAY, rating: 2.5}],
  ['history', 'stars as text', {...PLAY, rating: '3'}],
  ['history', 'a huge note', {...PLAY, note: 'x'.repeat(NOTE_LIMIT.raw + 1)}],
  ['favorites', 'no date', {activityId: 'a'}],
  ['cupboard', 'a number', 7],
  ['dismissals', 'no activity', {childId: 'id-ben'}],
  ['progress', 'a negative step', ticks(-1)],
])('%s with %s', (key, _, invalid) => {
  test('is skipped, logged without private text, and carried along', async () => {
    const storage = createMemoryStorage({
      ...FAMILY,
      [key]: [invalid, ...FAMILY[key]],
    });
    const store = await openStore(storage);
    expect(store.getSnapshot()).toEqual(untroubled(FAMILY));
    expect(log.mock.calls).toEqual([[`Stored ${key}: skipped 1 invalid.`]]);

    await store.update(key, all => all.slice(1));
    await store.update(key, () => []);
    expect(await storage.load(key)).toEqual([invalid]);
  });

  test('is refused as a change', async () => {
    const storage = createMemoryStorage(FAMILY);
    await expect(
      append(await openStore(storage), key, invalid),
    ).rejects.toThrow('invalid');
    expect(await storage.load(key)).toEqual(FAMILY[key]);
  });
});

test.each([
  '2027-01-07T18:30:00Z',
  '2027-01-07T18:30:00.123Z',
  '2027-01-07T23:59:59.999-03:30',
  '2027-01-07T00:00+14:00',
])('%s is a timestamp', async completedAt => {
  const history = [{...PLAY, completedAt}];
  expect((await familyFrom({history})).history).toEqual(history);
});

test('the dates that pass are exactly those of the calendar', async () => {
  const upTo = length =>
    Array.from({length}, (_, n) => String(n).padStart(2, '0'));
  const written = [2027, 2028, 2030, 2032].flatMap(year =>
    upTo(14).flatMap(month =>
      upTo(33).map(date => `${year}-${month}-${date}T00:00:00.000Z`),
    ),
  );
  const {history} = await familyFrom({
    history: written.map(completedAt => ({...PLAY, completedAt})),
  });
  expect(history.map(({completedAt}) => completedAt)).toEqual(
    written.filter(text => new Date(text).toJSON() === text),
  );
});

test('unknown fields stay on their records', async () => {
  const ben = {...BEN, avatar: 'any text', shoeSize: 8};
  const storage = createMemoryStorage({
    children: [ben],
    settings: {...FAMILY.settings, language: 'cy'},
  });
  await (await openStore(storage)).addChild(child('1', 'Cy'));
  expect(await storage.load('children')).toEqual([ben, child('1', 'Cy')]);
  expect(await storage.load('settings')).toMatchObject({
    language: 'cy',
    selectedChildId: '1',
  });
});

test('settings without the optional field open with its default', async () => {
  const settings = {
    selectedChildId: 'id-ben',
    theme: 'light',
    onboarded: true,
    schemaVersion: 1,
  };
  expect((await familyFrom({settings})).settings).toEqual({
    ...settings,
    companionIds: [],
  });
  expect(log).not.toHaveBeenCalled();
});

test('an invalid setting falls back alone, and stays until it is changed', async () => {
  const storage = createMemoryStorage({
    settings: {...FAMILY.settings, theme: 'sepia'},
  });
  const store = await openStore(storage);
  expect(store.getSnapshot().family.settings).toEqual({
    ...FAMILY.settings,
    theme: 'system',
  });

  await store.update('settings', old => ({...old, companionIds: []}));
  expect(await storage.load('settings')).toMatchObject({
    theme: 'sepia',
    companionIds: [],
  });
  await expect(
    store.update('settings', old => ({...old, theme: 'mauve'})),
  ).rejects.toThrow('invalid');
  await store.update('settings', old => ({...old, theme: 'light'}));
  expect(await storage.load('settings')).toMatchObject({theme: 'light'});
});

describe.each([
  ['history', {entries: [PLAY]}],
  ['settings', ['id-ben']],
])('%s of the wrong shape', (key, misshapen) => {
  test('is damage, kept by starting afresh until the child is deleted', async () => {
    const storage = createMemoryStorage({...FAMILY, [key]: misshapen});
    const store = await openStore(storage);
    const storedText = async () => JSON.stringify(await storage.load(key));
    expect(store.getSnapshot().troubles).toEqual([{kind: 'damaged', key}]);
    await expect(store.update(key, () => FIRST_RUN[key])).rejects.toThrow();

    await store.startAfresh(key);
    await store.open();
    expect(store.getSnapshot().troubles).toEqual([]);
    expect(await storedText()).toContain(JSON.stringify(misshapen));

    await store.deleteChild('id-ben');
    expect(await storedText()).not.toMatch(TRACE_OF_BEN);
  });
});
