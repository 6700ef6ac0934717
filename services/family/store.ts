import type {Family} from '../../rules/records';
import type {Storage} from '../storage';
import {addingChild, deletingChild} from './children';
import {familyOf, keysOf, withValue} from './collections';
import {
  type Holdings,
  isSame,
  nothingKnown,
  refreshed,
  troublesOf,
  withOutcome,
  withStored,
} from './holdings';
import {carryOut, DELETE_ALL, type Intent, recordIntent} from './intents';
import {loadHoldings} from './load';
import {MIGRATIONS, versionAfter} from './migrations';
import type {FamilyKey, FamilySnapshot, FamilyStore} from './types';

export function createFamilyStore(
  storage: Storage,
  migrations = MIGRATIONS,
): FamilyStore {
  const listeners = new Set<() => void>();
  let holdings = nothingKnown(versionAfter(migrations));
  let snapshot: FamilySnapshot = {
    ready: false,
    family: familyOf(holdings.collections),
    troubles: [],
  };
  let queue: Promise<void> = Promise.resolve();

  function inTurn(task: () => Promise<void>) {
    const result = queue.then(task);
    queue = result.catch(() => {});
    return result;
  }

  function publish(next: Holdings) {
    holdings = next;
    const troubles = troublesOf(next);
    snapshot = {
      ready: true,
      family: familyOf(next.collections),
      troubles: isSame(troubles, snapshot.troubles)
        ? snapshot.troubles
        : troubles,
    };
    listeners.forEach(listener => listener());
  }

  async function reload() {
    const loaded = await loadHoldings(storage, migrations);
    publish(refreshed(holdings, loaded));
  }

  const faultOf = (key: FamilyKey) => holdings.collections[key].fault;

  /** Settings say which format the rest is in, so every write needs them. */
  const isLocked = () => faultOf('settings') === 'unreadable';

  function assertWritable(key: FamilyKey, {evenIfDamaged = false} = {}) {
    const fault = isLocked() ? 'unreadable' : faultOf(key);
    if (fault === 'unreadable' || (fault && !evenIfDamaged)) {
      throw new Error(`Cannot save "${key}" over ${fault} data.`);
    }
  }

  async function commit(intent: Intent) {
    let recorded = false;
    try {
      await recordIntent(storage, intent);
      recorded = true;
      await carryOut(storage, intent);
    } catch (error) {
      // Only storage knows how far it got. Loading also finishes the change.
      await reload();
      if (recorded && !isLocked()) {
        return;
      }
      throw error;
    }
    publish(withOutcome(holdings, intent));
  }

  /** Records without settings would be taken for format 1 at the next launch. */
  async function stateFormat() {
    const {value, stored, fault} = holdings.collections.settings;
    if (holdings.version > 1 && stored === null && !fault) {
      await storage.save('settings', value, 'previous');
      holdings = withStored(holdings, {settings: value});
    }
  }

  async function save(key: FamilyKey, value: Family[FamilyKey]) {
    const next = withValue(key, holdings.collections[key], value);
    await stateFormat();
    await storage.save(key, next.stored);
    publish({...holdings, collections: {...holdings.collections, [key]: next}});
  }

  return {
    getSnapshot: () => snapshot,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    open: () => inTurn(reload),

    update: (key, change) =>
      inTurn(async () => {
        // Ticks last a day, which is not worth stopping play for.
        assertWritable(key, {evenIfDamaged: key === 'progress'});
        const value = change(snapshot.family[key]);
        if (value !== snapshot.family[key]) {
          await save(key, value);
        }
      }),

    addChild: child =>
      inTurn(() => {
        assertWritable('children');
        assertWritable('settings');
        return commit(addingChild(holdings.collections, child));
      }),

    deleteChild: childId =>
      inTurn(() => {
        const intent = deletingChild(holdings.collections, childId);
        for (const key of keysOf(intent.values)) {
          assertWritable(key, {evenIfDamaged: true});
        }
        return commit(intent);
      }),

    deleteEverything: () => inTurn(() => commit(DELETE_ALL)),

    startAfresh: key =>
      inTurn(async () => {
        assertWritable(key, {evenIfDamaged: true});
        if (faultOf(key) === 'damaged') {
          await save(key, snapshot.family[key]);
        }
      }),

    acknowledge(trouble) {
      if (trouble.kind !== 'restored') {
        return;
      }
      const {key} = trouble;
      publish({
        ...holdings,
        restored: holdings.restored.filter(each => each !== key),
      });
      // Saving sets the damaged copy aside. Until then, each launch says so again.
      inTurn(async () => {
        assertWritable(key);
        if (holdings.collections[key].stored !== null) {
          await save(key, snapshot.family[key]);
        }
      });
    },
  };
}
