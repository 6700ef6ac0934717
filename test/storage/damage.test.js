import {log} from '../../utils/log';
import {PLATFORMS} from './fakeFileSystem';
import {
  append,
  entry,
  FAMILY,
  FIRST_RUN,
  KEYS,
  ticks,
  TRACE_OF_BEN,
  untroubled,
  WITHOUT_BEN,
} from './family';
import {cutShort, diskWith, filesMatching, launch, seenAtLaunch} from './phone';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakeFileSystem'));
jest.mock('../../utils/log');

const PLAY = entry('new', 'id-ada');

describe.each(PLATFORMS)('on %s', platform => {
  describe('a history file cut short', () => {
    const restored = {kind: 'restored', key: 'history'};
    let disk, store, remnant;

    beforeEach(async () => {
      disk = await diskWith(platform, FAMILY, {
        history: [...FAMILY.history, entry('lost', 'id-ada')],
      });
      remnant = cutShort(disk, 'history.json');
      store = await launch(disk);
    });

    test('gives way to the last good copy, is kept, and is told of', async () => {
      await append(store, 'history', PLAY);
      await store.open();
      expect(store.getSnapshot().troubles).toEqual([restored]);
      expect(disk.files.get('history.damaged-1')).toBe(remnant);
      expect(await seenAtLaunch(disk)).toEqual(
        untroubled({...FAMILY, history: [...FAMILY.history, PLAY]}),
      );
      expect(log).toHaveBeenCalledWith('Stored history: restored.');
      expect(log.mock.calls.join()).not.toMatch(TRACE_OF_BEN);
    });

    test('is told of at each launch until the parent has read it', async () => {
      store = await launch(disk);
      expect(store.getSnapshot().troubles).toEqual([restored]);
      store.acknowledge(restored);
      expect(store.getSnapshot()).toEqual(untroubled(FAMILY));
      await store.open();
      expect(await seenAtLaunch(disk)).toEqual(untroubled(FAMILY));
    });

    test('is still kept after a second one', async () => {
      await append(store, 'history', PLAY);
      const second = cutShort(disk, 'history.json');
      await append(await launch(disk), 'history', PLAY);
      expect(disk.contents()).toMatchObject({
        'history.damaged-1': remnant,
        'history.damaged-2': second,
      });
    });

    test('is forgotten, notice and all, by Delete all', async () => {
      await store.deleteEverything();
      expect(store.getSnapshot()).toEqual(untroubled(FIRST_RUN));
      store.acknowledge(restored);
      await store.open();
      expect(disk.contents()).toEqual({});
    });
  });

  test('with no good copy, nothing is saved until starting afresh', async () => {
    const disk = await diskWith(platform, FAMILY);
    const remnant = cutShort(disk, 'history.json');
    const store = await launch(disk);
    expect(store.getSnapshot().troubles).toEqual([
      {kind: 'damaged', key: 'history'},
    ]);
    await expect(append(store, 'history', PLAY)).rejects.toThrow();
    await append(store, 'cupboard', 'tape');
    expect(disk.files.get('history.json')).toBe(remnant);

    await store.startAfresh('history');
    await append(store, 'history', PLAY);
    await store.startAfresh('history');
    expect(await seenAtLaunch(disk)).toMatchObject(
      untroubled({history: [PLAY]}),
    );
    expect(disk.files.get('history.damaged-1')).toBe(remnant);
  });

  test('damaged ticks do not block ticking', async () => {
    const disk = await diskWith(platform, FAMILY);
    const remnant = cutShort(disk, 'progress.json');
    const store = await launch(disk);
    await append(store, 'progress', ticks(2));
    expect(store.getSnapshot()).toEqual(
      untroubled({...FAMILY, progress: [ticks(2)]}),
    );
    expect(disk.files.get('progress.damaged-1')).toBe(remnant);
  });

  test.each(KEYS)(
    '%s that will not open is left alone until Try again',
    async key => {
      const disk = await diskWith(platform, FIRST_RUN, FAMILY);
      const files = disk.contents();
      disk.locked.add(`${key}.json`);
      const store = await launch(disk);
      expect(store.getSnapshot()).toMatchObject({
        family: {settings: {onboarded: true}},
        troubles: [{kind: 'unreadable', key}],
      });

      disk.locked.clear();
      await expect(store.update(key, () => FAMILY[key])).rejects.toThrow();
      await expect(store.startAfresh(key)).rejects.toThrow();
      expect(disk.contents()).toEqual(files);
      await store.open();
      expect(store.getSnapshot()).toEqual(untroubled(FAMILY));
    },
  );

  test('nothing is saved while the format cannot be read', async () => {
    const disk = await diskWith(platform, FAMILY);
    disk.locked.add('settings.json');
    await expect(append(await launch(disk), 'history', PLAY)).rejects.toThrow();
  });

  test('deleting a child waits for a history that will not open', async () => {
    const disk = await diskWith(platform, FAMILY);
    const files = disk.contents();
    disk.locked.add('history.json');
    await expect((await launch(disk)).deleteChild('id-ben')).rejects.toThrow();
    expect(disk.contents()).toEqual(files);
  });

  test('deleting a child takes a history that has no good copy', async () => {
    const disk = await diskWith(platform, FAMILY);
    cutShort(disk, 'history.json');
    await (await launch(disk)).deleteChild('id-ben');
    expect(filesMatching(disk, TRACE_OF_BEN)).toEqual([]);
    expect(await seenAtLaunch(disk)).toEqual(
      untroubled({...WITHOUT_BEN, history: []}),
    );
  });
});
