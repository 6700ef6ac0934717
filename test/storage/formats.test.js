import {readdirSync, readFileSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {createMemoryStorage} from '../support/memoryStorage';
import {mount} from './fakeFileSystem';
import {append, child, FAMILY, openStore, untroubled} from './family';
import {diskWith, launch, seenAtLaunch} from './phone';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakeFileSystem'));
jest.mock('../../utils/log');

// Never edit the fixture: it is what parents have on their phones.
test('format 1 opens whole', async () => {
  const folder = dirname(require.resolve('../fixtures/format-1/settings.json'));
  const files = Object.fromEntries(
    readdirSync(folder).map(name => [
      name,
      readFileSync(join(folder, name), 'latin1'),
    ]),
  );
  const {family, troubles} = await seenAtLaunch(mount('iOS', files));

  expect(troubles).toEqual([]);
  expect(Object.keys(files)).toHaveLength(7);
  for (const [name, text] of Object.entries(files)) {
    expect(family[name.replace('.json', '')]).toEqual(JSON.parse(text));
  }
  expect(family.children.map(({name}) => name)).toEqual(['Zoë', '明', 'Sam']);
});

describe('migrations', () => {
  const adding =
    material =>
    ({cupboard}) => ({cupboard: [...(cupboard ?? []), material]});
  const migrations = [adding('for-2'), adding('for-3')];
  const inFormat = schemaVersion => ({
    ...FAMILY,
    settings: {...FAMILY.settings, schemaVersion},
  });

  test.each([
    [1, ['socks', 'for-2', 'for-3']],
    [2, ['socks', 'for-3']],
    [3, ['socks']],
  ])(
    'from format %i run in order, once in two launches',
    async (version, cupboard) => {
      const storage = createMemoryStorage(inFormat(version));
      const expected = untroubled({...inFormat(3), cupboard});
      expect((await openStore(storage, migrations)).getSnapshot()).toEqual(
        expected,
      );
      expect((await openStore(storage, migrations)).getSnapshot()).toEqual(
        expected,
      );
    },
  );

  test('take records without settings for format 1', async () => {
    const storage = createMemoryStorage({cupboard: [7]});
    await openStore(storage, migrations);
    expect(await storage.load('cupboard')).toEqual([7, 'for-2', 'for-3']);
  });

  test('never run on what a fresh install saved', async () => {
    const storage = createMemoryStorage();
    const store = await openStore(storage, migrations);
    expect(await storage.keys()).toEqual([]);
    await append(store, 'cupboard', 'tape');
    await openStore(storage, migrations);
    expect(await storage.load('cupboard')).toEqual(['tape']);
  });

  test('wait for a file that will not open', async () => {
    const disk = await diskWith('iOS', FAMILY);
    const files = disk.contents();
    disk.locked.add('cupboard.json');
    const store = await launch(disk, migrations);
    expect(disk.contents()).toEqual(files);

    disk.locked.clear();
    await store.open();
    expect(store.getSnapshot().family.cupboard).toEqual([
      'socks',
      'for-2',
      'for-3',
    ]);
  });

  test('leave a damaged file as it is', async () => {
    const disk = await diskWith('iOS', FAMILY);
    disk.files.set('cupboard.json', '["so');
    const {troubles} = await seenAtLaunch(disk, migrations);
    expect(troubles).toEqual([{kind: 'damaged', key: 'cupboard'}]);
    expect(disk.files.get('cupboard.json')).toBe('["so');
  });

  test('that throw change nothing', async () => {
    const disk = await diskWith('iOS', FAMILY);
    const files = disk.contents();
    const store = await launch(disk, [
      adding('for-2'),
      ({missing}) => missing.length,
    ]);
    await expect(append(store, 'cupboard', 'tape')).rejects.toThrow();
    expect(disk.contents()).toEqual(files);
  });
});

test.each([
  ['its data', {settings: {schemaVersion: 2}}],
  [
    'its unfinished migration',
    {'pending-rewrite': {values: {settings: {schemaVersion: 2}}}},
  ],
])('a newer release has %s left untouched', async (_, newer) => {
  const disk = await diskWith('Android', FAMILY, newer);
  disk.files.set('history.json', '[');
  const files = disk.contents();
  const store = await launch(disk);

  expect(store.getSnapshot().troubles).toEqual([{kind: 'newer'}]);
  await expect(append(store, 'cupboard', 'tape')).rejects.toThrow();
  await expect(store.addChild(child('c', 'Cy'))).rejects.toThrow();
  await expect(store.deleteChild('id-ben')).rejects.toThrow();
  await expect(store.startAfresh('history')).rejects.toThrow();
  expect(disk.contents()).toEqual(files);
});
