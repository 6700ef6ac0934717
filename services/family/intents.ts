import {DamagedError, type Forget, type Storage} from '../storage';
import {byKey, type StoredValues} from './collections';
import {isObject} from './validation';

/** New values for several keys, which stand or fall together. */
export type Rewrite = {values: StoredValues; forget: Forget};

/**
 * A change that takes several steps. It counts from the moment it is recorded,
 * and carrying it out can be repeated until it is done.
 */
export type Intent = Rewrite | typeof DELETE_ALL;

/** A key of its own, so that it is understood even when its file is left empty. */
export const DELETE_ALL = 'pending-delete-all';
const REWRITE = 'pending-rewrite';

const keyOf = (intent: Intent) =>
  intent === DELETE_ALL ? DELETE_ALL : REWRITE;

/** What the keys that it touches will hold. */
export const outcomeOf = (intent: Intent): StoredValues =>
  intent === DELETE_ALL ? byKey(() => null) : intent.values;

const loadIntent = (storage: Storage, key: string) =>
  storage.load(key).catch(error => {
    if (error instanceof DamagedError) {
      return 'damaged';
    }
    throw error;
  });

const isDeletingAll = async (storage: Storage) =>
  (await loadIntent(storage, DELETE_ALL)) !== null;

export async function recordIntent(storage: Storage, intent: Intent) {
  // Saving it again could fail halfway and lose the record of a half-done deletion.
  if (intent !== DELETE_ALL || !(await isDeletingAll(storage))) {
    await storage.save(keyOf(intent), intent);
  }
}

export async function carryOut(storage: Storage, intent: Intent) {
  if (intent === DELETE_ALL) {
    const keys = await storage.keys();
    for (const key of keys.filter(each => each !== DELETE_ALL)) {
      await storage.remove(key);
    }
  } else {
    for (const [key, value] of Object.entries(intent.values)) {
      await storage.save(key, value, intent.forget);
    }
  }
  await storage.remove(keyOf(intent));
}

const isRewrite = (value: unknown): value is Rewrite =>
  isObject(value) && isObject(value.values);

/** The intent that a crash or a failure left unfinished, if there is one. */
export async function findIntent(storage: Storage): Promise<Intent | null> {
  if (await isDeletingAll(storage)) {
    return DELETE_ALL;
  }
  const rewrite = await loadIntent(storage, REWRITE);
  // One that was never recorded whole was never begun, and only needs removing.
  return rewrite === null || isRewrite(rewrite)
    ? rewrite
    : {values: {}, forget: 'previous'};
}
