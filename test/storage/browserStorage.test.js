import {createBrowserStorage} from '../../dev/browserStorage';
import {
  append,
  FAMILY,
  KEYS,
  openStore,
  TRACE_OF_BEN,
  untroubled,
} from './family';

jest.mock('../../utils/log');

/** As in a browser, the items are the object's own properties. */
class LocalStorage {
  getItem(name) {
    return this[name] ?? null;
  }
  setItem(name, text) {
    this[name] = text;
  }
  removeItem(name) {
    delete this[name];
  }
}

let items;

beforeEach(() => {
  items = global.localStorage = new LocalStorage();
  KEYS.forEach(key =>
    items.setItem(`playsprig:${key}`, JSON.stringify(FAMILY[key])),
  );
});

const open = () => openStore(createBrowserStorage('playsprig'));

test('reads and writes plain JSON under its prefix', async () => {
  const store = await open();
  expect(store.getSnapshot()).toEqual(untroubled(FAMILY));
  await append(store, 'cupboard', 'tape');
  expect(items['playsprig:cupboard']).toBe('["socks","tape"]');
});

test('text that does not parse is damage, kept until a child is deleted', async () => {
  items.setItem('playsprig:history', '[{"note":"giggled');
  const store = await open();
  expect(store.getSnapshot().troubles).toEqual([
    {kind: 'damaged', key: 'history'},
  ]);

  await store.startAfresh('history');
  expect(items).toMatchObject({
    'playsprig:history': '[]',
    'playsprig:history.damaged-1': '[{"note":"giggled',
  });

  await store.deleteChild('id-ben');
  expect(JSON.stringify(items)).not.toMatch(TRACE_OF_BEN);
});

test('Delete all leaves only the items of other prefixes', async () => {
  items.setItem('playsprig:stickers.damaged-1', '[');
  items.setItem('playsprig-sample:history', '[]');
  await (await open()).deleteEverything();
  expect(Object.keys(items)).toEqual(['playsprig-sample:history']);
});
