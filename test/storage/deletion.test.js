import {createMemoryStorage} from '../support/memoryStorage';
import {
  child,
  entry,
  FAMILY,
  FIRST_RUN,
  openStore,
  reopened,
  untroubled,
  WITHOUT_BEN,
} from './family';

jest.mock('../../utils/log');

async function setUp(initial = FAMILY) {
  const storage = createMemoryStorage(initial);
  return {storage, store: await openStore(storage)};
}

describe('deleting', () => {
  test('a child takes their records, and leaves the others', async () => {
    const {store, storage} = await setUp();
    await store.deleteChild('id-ben');
    expect(store.getSnapshot()).toEqual(untroubled(WITHOUT_BEN));
    expect(await reopened(storage)).toEqual(untroubled(WITHOUT_BEN));
  });

  test.each([
    ['abc', 'a', 'b'],
    ['abc', 'c', 'c'],
    ['abc', 'acb', 'cb'],
    ['abc', 'cab', 'cb'],
    ['a', 'a', ''],
  ])(
    'a, of children %j with %j playing, leaves %j playing',
    async (ids, playing, left) => {
      const selection = ([selectedChildId = null, ...companionIds]) => ({
        ...FAMILY.settings,
        selectedChildId,
        companionIds,
      });
      const {store, storage} = await setUp({
        children: [...ids].map(id => child(id, 'Kid')),
        settings: selection(playing),
      });
      await store.deleteChild('a');
      expect(await storage.load('settings')).toEqual(selection(left));
    },
  );

  test('a child takes their invalid records, and nobody else’s', async () => {
    const others = [
      entry('o1', 'id-missing'),
      {...entry('o2', 'id-ada'), rating: 9},
      {id: 'o3'},
      null,
    ];
    const his = [
      {...entry('b1', 'id-ben'), rating: 9},
      {childId: ['id-ben']},
      {note: 'Benedict won'},
    ];
    const {store, storage} = await setUp({
      ...FAMILY,
      children: [
        ...FAMILY.children,
        {id: 'id-ben'},
        {name: 'Benedict'},
        {name: 'Cy'},
      ],
      history: [...his, ...others],
    });
    await store.deleteChild('id-ben');
    expect(await storage.load('history')).toEqual(others);
    expect(await storage.load('children')).toEqual([
      FAMILY.children[0],
      {name: 'Cy'},
    ]);
  });

  test('everything leaves no key, even of a newer release', async () => {
    const {store, storage} = await setUp({
      ...FAMILY,
      settings: {schemaVersion: 2},
      stickers: ['star'],
    });
    await store.deleteEverything();
    expect(store.getSnapshot()).toEqual(untroubled(FIRST_RUN));
    expect(await storage.keys()).toEqual([]);
  });

  test.each([
    ['a child', store => store.deleteChild('id-ben')],
    ['everything', store => store.deleteEverything()],
  ])('%s deletes nothing when the write fails', async (_, act) => {
    const {store, storage} = await setUp();
    storage.failNextWrite();
    await expect(act(store)).rejects.toThrow();
    expect(store.getSnapshot()).toEqual(untroubled(FAMILY));
    expect(await reopened(storage)).toEqual(untroubled(FAMILY));
  });
});
