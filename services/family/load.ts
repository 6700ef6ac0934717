import {log} from '../../utils/log';
import {DamagedError, type Storage} from '../storage';
import {byKey, decode, FAMILY_KEYS, keysOf, placeholder} from './collections';
import {type Holdings, nothingKnown, readOnly, withOutcome} from './holdings';
import {
  carryOut,
  findIntent,
  type Intent,
  outcomeOf,
  recordIntent,
} from './intents';
import {migrate, type Migration, versionAfter, versionOf} from './migrations';
import type {FamilyKey} from './types';

const storedIn = ({collections}: Holdings) =>
  byKey(key => collections[key].stored);

async function readCollections(
  storage: Storage,
  version: number,
): Promise<Holdings> {
  const {collections} = nothingKnown(version);
  const restored: FamilyKey[] = [];
  await Promise.all(
    FAMILY_KEYS.map(async key => {
      try {
        const stored = await storage.load(key, () => restored.push(key));
        collections[key] = decode(key, version, stored);
      } catch (error) {
        const fault = error instanceof DamagedError ? 'damaged' : 'unreadable';
        collections[key] = placeholder(key, version, fault);
      }
    }),
  );
  return {version, collections, restored};
}

/** A change that cannot be finished is shown whole, and guarded until it is. */
async function attempt(
  holdings: Holdings,
  intent: Intent,
  finish: () => Promise<void>,
) {
  const after = withOutcome(holdings, intent);
  try {
    await finish();
    return after;
  } catch {
    return readOnly(after, ['settings', ...keysOf(outcomeOf(intent))]);
  }
}

function needsMigrating(holdings: Holdings) {
  const stored = storedIn(holdings);
  return (
    holdings.collections.settings.fault !== 'damaged' &&
    versionOf(stored) < holdings.version &&
    Object.values(holdings.collections).some(
      each => each.stored !== null || each.fault,
    )
  );
}

async function upgrade(
  storage: Storage,
  holdings: Holdings,
  migrations: readonly Migration[],
) {
  const {collections} = holdings;
  if (FAMILY_KEYS.some(key => collections[key].fault === 'unreadable')) {
    throw new Error('A migration needs every collection.');
  }
  const values = migrate(storedIn(holdings), migrations);
  FAMILY_KEYS.filter(key => collections[key].fault).forEach(
    key => delete values[key],
  );
  const intent: Intent = {values, forget: 'previous'};
  return attempt(holdings, intent, async () => {
    await recordIntent(storage, intent);
    await carryOut(storage, intent);
  });
}

async function recover(
  storage: Storage,
  migrations: readonly Migration[],
): Promise<Holdings> {
  const version = versionAfter(migrations);
  const found = await readCollections(storage, version);
  const intent = await findIntent(storage);
  if (
    versionOf(storedIn(intent ? withOutcome(found, intent) : found)) > version
  ) {
    return {...nothingKnown(version), newer: true};
  }
  const settled = intent
    ? await attempt(found, intent, () => carryOut(storage, intent))
    : found;
  return needsMigrating(settled)
    ? upgrade(storage, settled, migrations)
    : settled;
}

/** Only keys and counts: even an error's message could quote a name or a note. */
function logFindings({collections, restored, newer}: Holdings) {
  if (newer) {
    log('The stored data is from a newer release.');
    return;
  }
  for (const key of FAMILY_KEYS) {
    const {fault, skipped} = collections[key];
    if (fault || restored.includes(key)) {
      log(`Stored ${key}: ${fault ?? 'restored'}.`);
    }
    if (skipped.length > 0) {
      log(`Stored ${key}: skipped ${skipped.length} invalid.`);
    }
  }
}

/** Reads everything, finishes what a crash left, and migrates. Never rejects. */
export async function loadHoldings(
  storage: Storage,
  migrations: readonly Migration[],
): Promise<Holdings> {
  const holdings = await recover(storage, migrations).catch(() =>
    nothingKnown(versionAfter(migrations)),
  );
  logFindings(holdings);
  return holdings;
}
