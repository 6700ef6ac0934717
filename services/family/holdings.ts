import {
  byKey,
  type Collections,
  decode,
  FAMILY_KEYS,
  placeholder,
  type StoredValues,
} from './collections';
import {DELETE_ALL, type Intent, outcomeOf} from './intents';
import type {FamilyKey, Trouble} from './types';

/** All that is known about what is stored. */
export type Holdings = {
  /** The format that this release reads and writes. */
  version: number;
  collections: Collections;
  /** Keys that fell back to their previous copy. */
  restored: readonly FamilyKey[];
  /** Whether a newer release wrote the data. */
  newer?: boolean;
};

export const nothingKnown = (version: number): Holdings => ({
  version,
  collections: byKey(key => placeholder(key, version, 'unreadable')),
  restored: [],
});

export const withStored = (
  holdings: Holdings,
  values: StoredValues,
): Holdings => ({
  ...holdings,
  collections: byKey(key =>
    key in values
      ? decode(key, holdings.version, values[key])
      : holdings.collections[key],
  ),
});

/** Once everything is deleted, there is nothing left to tell the parent. */
export const withOutcome = (holdings: Holdings, intent: Intent) =>
  withStored(
    intent === DELETE_ALL ? nothingKnown(holdings.version) : holdings,
    outcomeOf(intent),
  );

/** The values still show, but nothing is written over them until the next load. */
export const readOnly = (holdings: Holdings, keys: FamilyKey[]): Holdings => ({
  ...holdings,
  collections: byKey(key =>
    keys.includes(key)
      ? {...holdings.collections[key], fault: 'unreadable'}
      : holdings.collections[key],
  ),
});

/** The lengths spare a launch from serializing a long history. */
export const isSame = (a: unknown, b: unknown) =>
  !(Array.isArray(a) && Array.isArray(b) && a.length !== b.length) &&
  JSON.stringify(a) === JSON.stringify(b);

/** After loading again, unchanged values keep their identity and notices stay. */
export const refreshed = (old: Holdings, loaded: Holdings): Holdings => ({
  ...loaded,
  collections: byKey(key => {
    const {value} = old.collections[key];
    const collection = loaded.collections[key];
    return isSame(value, collection.value)
      ? {...collection, value}
      : collection;
  }),
  restored: FAMILY_KEYS.filter(
    key =>
      loaded.restored.includes(key) ||
      (old.restored.includes(key) && loaded.collections[key].stored !== null),
  ),
});

export function troublesOf({
  collections,
  restored,
  newer,
}: Holdings): Trouble[] {
  if (newer) {
    return [{kind: 'newer'}];
  }
  return FAMILY_KEYS.flatMap(key => {
    const kind =
      collections[key].fault ?? (restored.includes(key) && 'restored');
    return kind ? [{kind, key}] : [];
  });
}
