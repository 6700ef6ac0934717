import type {StoredValues} from './collections';
import {isObject, isSetting} from './validation';

/**
 * Takes every stored value, invalid records included, from one format to the
 * next, and returns the values that change.
 */
export type Migration = (stored: StoredValues) => StoredValues;

/** The first leads from format 1 to format 2, and so on. Only ever append. */
export const MIGRATIONS: readonly Migration[] = [];

export const versionAfter = (migrations: readonly Migration[]) =>
  migrations.length + 1;

/** Data that does not state its format is in the first. */
export const versionOf = ({settings}: StoredValues) =>
  isObject(settings) && isSetting.schemaVersion(settings.schemaVersion)
    ? settings.schemaVersion
    : 1;

/** The values that differ in the newest format. */
export function migrate(
  stored: StoredValues,
  migrations: readonly Migration[],
): StoredValues {
  const changed = migrations
    .slice(versionOf(stored) - 1)
    .reduce<StoredValues>(
      (sofar, step) => ({...sofar, ...step({...stored, ...sofar})}),
      {},
    );
  const settings = changed.settings ?? stored.settings ?? {};
  return {
    ...changed,
    settings: {...settings, schemaVersion: versionAfter(migrations)},
  };
}
