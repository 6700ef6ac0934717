import {MAX_CHILDREN} from '../../config/limits';
import {createFamilyStore} from '../../services/family/store';
import {createMemoryStorage} from '../support/memoryStorage';
import {
  append,
  child,
  entry,
  FAMILY,
  favorite,
  FIRST_RUN,
  KEYS,
  openStore,
  reopened,
  untroubled,
} from './family';

jest.mock('../../utils/log');

async function setUp(initial = FAMILY) {
  const storage = createMemoryStorage(initial);
  const save = jest.spyOn(storage, 'save');
  return {storage, save, store: await openStore(storage)};
}

describe('opening', () => {
  test('a fresh install is a first run, and writes nothing', async () => {
    const {store, save} = await setUp({});
    expect(store.getSnapshot()).toEqual(untroubled(FIRST_RUN));
    expect(save).not.toHaveBeenCalled();
  });

  test('nothing is written before the data has been read', async () => {
    const storage = createMemoryStorage(FAMILY);
    const store = createFamilyStore(storage);
    await expect(append(store, 'cupboard', 'tape')).rejects.toThrow();
    expect(store.getSnapshot()).toMatchObject({ready: false, troubles: []});

    store.open();
    await append(store, 'cupboard', 'tape');
    expect(await storage.load('cupboard')).toEqual(['socks', 'tape']);
  });
});

describe('update', () => {
  test('shows a change only once it is saved', async () => {
    const {store, save} = await setUp();
    const listener = jest.fn();
    const unsubscribe = store.subscribe(listener);
    const before = store.getSnapshot();
    const saving = new Promise(started =>
      save.mockImplementationOnce(() => new Promise(started)),
    );

    const done = append(store, 'cupboard', 'tape');
    const finishSave = await saving;
    expect(store.getSnapshot()).toBe(before);
    finishSave();
    await done;
    expect(store.getSnapshot().family.cupboard).toEqual(['socks', 'tape']);

    unsubscribe();
    await append(store, 'cupboard', 'glue');
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('overlapping changes queue, and a failed one drops out', async () => {
    const {store, storage} = await setUp();
    storage.failNextWrite();
    const results = await Promise.allSettled(
      ['a', 'b', 'c'].map(id => append(store, 'cupboard', id)),
    );
    expect(results.map(({status}) => status)).toEqual([
      'rejected',
      'fulfilled',
      'fulfilled',
    ]);
    expect(await storage.load('cupboard')).toEqual(['socks', 'b', 'c']);
  });

  test('Save tapped twice for two children is one write, one entry each', async () => {
    const {store, storage, save} = await setUp();
    const entries = [entry('n1', 'id-ada'), entry('n2', 'id-ben')];
    const tap = () =>
      store.update('history', all =>
        all.some(({id}) => id === 'n1') ? all : [...all, ...entries],
      );
    await Promise.all([tap(), tap()]);
    expect(save).toHaveBeenCalledTimes(1);
    expect(await storage.load('history')).toEqual([
      ...FAMILY.history,
      ...entries,
    ]);
  });

  test.each([
    ['no change', store => store.update('history', same => same), []],
    ['opening again', store => store.open(), []],
    [
      'a pin',
      store => append(store, 'favorites', favorite('x')),
      ['favorites'],
    ],
    [
      'a new child',
      store => store.addChild(child('c', 'Cy')),
      ['children', 'settings'],
    ],
  ])(
    'after %s, only what changed has a new identity',
    async (_, act, changed) => {
      const {store} = await setUp();
      const {family: before, troubles} = store.getSnapshot();
      await act(store);
      const after = store.getSnapshot().family;
      expect(store.getSnapshot().troubles).toBe(troubles);
      expect(KEYS.filter(key => after[key] !== before[key])).toEqual(changed);
    },
  );
});

describe('addChild', () => {
  test('selects the child and ends first run', async () => {
    const {store, storage} = await setUp({});
    await store.addChild(child('c', 'Cy'));
    const expected = untroubled({
      ...FIRST_RUN,
      children: [child('c', 'Cy')],
      settings: {...FIRST_RUN.settings, selectedChildId: 'c', onboarded: true},
    });
    expect(store.getSnapshot()).toEqual(expected);
    expect(await reopened(storage)).toEqual(expected);
    expect(await storage.keys()).toEqual(['children', 'settings']);
  });

  test('tried again with one id, makes one child', async () => {
    const {store, storage} = await setUp({});
    storage.failNextWrite();
    await expect(store.addChild(child('c', 'Cy'))).rejects.toThrow();
    expect(store.getSnapshot()).toEqual(untroubled(FIRST_RUN));
    await store.addChild(child('c', 'Cy'));
    await store.addChild(child('c', 'Cyrus'));
    expect(await storage.load('children')).toEqual([child('c', 'Cyrus')]);
  });

  test('refuses past the limit', async () => {
    const children = Array.from({length: MAX_CHILDREN - 1}, (_, n) =>
      child(`c${n}`, 'Kid'),
    );
    const {store, storage} = await setUp({children});
    await store.addChild(child('last', 'Kid'));
    await store.addChild(child('last', 'Kid'));
    await expect(store.addChild(child('extra', 'Kid'))).rejects.toThrow(
      `up to ${MAX_CHILDREN}`,
    );
    expect(await storage.load('children')).toHaveLength(MAX_CHILDREN);
  });
});
