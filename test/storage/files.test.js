import {createFileStorage} from '../../services/device/fileStorage';
import {mount, PLATFORMS} from './fakeFileSystem';
import {append, entry, favorite, FIRST_RUN, untroubled} from './family';
import {diskWith, launch, seenAtLaunch} from './phone';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakeFileSystem'));
jest.mock('../../utils/log');

describe.each(PLATFORMS)('on %s', platform => {
  test('pin A, pin B, restart: both are pinned', async () => {
    const disk = mount(platform);
    const store = await launch(disk);
    const pins = [favorite('a'), favorite('b')];
    await append(store, 'favorites', pins[0]);
    await append(store, 'favorites', pins[1]);

    expect(await seenAtLaunch(disk)).toEqual(
      untroubled({...FIRST_RUN, favorites: pins}),
    );
    expect(disk.contents()).toEqual({
      'favorites.json': JSON.stringify(pins),
      'favorites.previous.json': JSON.stringify([pins[0]]),
    });
  });

  test.each([
    ['279 letters and a family', `${'a'.repeat(279)}👨‍👩‍👧‍👦`],
    ['many scripts', 'Zoë’s “明” مرحبا \u0080\u00ff'],
    ['escapes', '"\\u00e9" \\é \0\n\u2028\uffff'],
    ['half an emoji', '\ud83d'],
  ])('a note of %s comes back whole, from an ASCII file', async (_, note) => {
    const disk = mount(platform);
    await append(await launch(disk), 'history', entry('e', 'c', note));
    expect((await seenAtLaunch(disk)).family.history[0].note).toBe(note);
    expect(disk.files.get('history.json')).toMatch(/^[ -~]+$/);
  });

  test('a save that does not fit is refused, and is not there later', async () => {
    const disk = await diskWith(platform, {cupboard: ['socks']});
    const store = await launch(disk);
    const before = store.getSnapshot();
    disk.capacity = disk.used() + 5;
    await expect(append(store, 'cupboard', 'tape')).rejects.toBeDefined();
    expect(store.getSnapshot()).toBe(before);
    expect(await seenAtLaunch(disk)).toEqual(before);
  });

  test('a failed remove rejects, and brings back no older value', async () => {
    const disk = await diskWith(platform, {key: 'old'}, {key: 'new'});
    const storage = createFileStorage();
    disk.faultAt = step =>
      step === 'delete key.previous.json' ? 'fail' : undefined;
    await expect(storage.remove('key')).rejects.toBeDefined();
    expect(await storage.load('key')).toBe('new');
  });

  test('Delete all removes files that it cannot open or does not know', async () => {
    const disk = mount(platform, {
      'settings.json': '{}',
      'stickers.v2.db': '?',
      '.hidden': '?',
    });
    disk.locked.add('settings.json');
    const store = await launch(disk);
    await store.deleteEverything();
    expect(disk.contents()).toEqual({});
    expect(store.getSnapshot()).toEqual(untroubled(FIRST_RUN));
  });

  test('a half-done Delete all can be asked for again on a full disk', async () => {
    const disk = await diskWith(platform, {cupboard: ['socks']});
    const store = await launch(disk);
    disk.files.set('pending-delete-all.json', '');
    disk.capacity = 0;
    await store.deleteEverything();
    expect(disk.contents()).toEqual({});
  });
});

test.each([500, 501, 1000, 1001, 3333])(
  'a history of %i entries comes back whole',
  async length => {
    const history = Array.from({length}, (_, at) =>
      entry(`e${at}`, 'c', `é${'🙂,]'.repeat(at % 4)}`),
    );
    const disk = await diskWith('iOS', {history});
    expect((await seenAtLaunch(disk)).family.history).toEqual(history);
  },
);

test('on iOS, nothing is written until the folder is out of the backup', async () => {
  const disk = mount('iOS');
  const store = await launch(disk);
  disk.faultAt = step => (step === 'exclude from backup' ? 'fail' : undefined);
  await expect(append(store, 'cupboard', 'tape')).rejects.toBeDefined();
  expect(disk.contents()).toEqual({});

  await append(await launch(disk), 'cupboard', 'tape');
  expect(disk.excludedFromBackup).toBe(true);
});
