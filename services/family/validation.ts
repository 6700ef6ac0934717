import * as v from 'valibot';
import {NAME_LIMIT, NOTE_LIMIT} from '../../config/limits';
import {
  THEME_CHOICES,
  type Family,
  type HistoryEntry,
  type Settings,
} from '../../rules/records';
import type {FamilyKey} from './types';

export type ListKey = Exclude<FamilyKey, 'settings'>;

type Guard<T> = (value: unknown) => value is T;

export const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const DAY_OF_ANY_YEAR =
  /\d{4}-(?:(?:0[1-9]|1[0-2])-(?:0[1-9]|1\d|2[0-8])|(?:0[13-9]|1[0-2])-(?:29|30)|(?:0[13578]|1[02])-31)/;
const LEAP_DAY = /\d\d(?:[02468][048]|[13579][26])-02-29/;
const TIME = /(?:[01]\d|2[0-3]):[0-5]\d(?::[0-5]\d(?:\.\d+)?)?/;
const ZONE = /Z|[+-](?:[01]\d|2[0-3]):[0-5]\d/;

// `Date.parse` is no check: Hermes reads 2026-13-45 as a date.
const TIMESTAMP = new RegExp(
  `^(?:${DAY_OF_ANY_YEAR.source}|${LEAP_DAY.source})T${TIME.source}(?:${ZONE.source})?$`,
);

/** Written out, because a schema takes six times as long as parsing the file. */
function isHistoryEntry(value: unknown): value is HistoryEntry {
  if (!isObject(value)) {
    return false;
  }
  const {id, childId, activityId, completedAt, rating, note} = value;
  return (
    typeof id === 'string' &&
    id !== '' &&
    typeof childId === 'string' &&
    childId !== '' &&
    typeof activityId === 'string' &&
    activityId !== '' &&
    typeof completedAt === 'string' &&
    TIMESTAMP.test(completedAt) &&
    (rating === null ||
      (typeof rating === 'number' &&
        rating % 1 === 0 &&
        rating >= 1 &&
        rating <= 5)) &&
    (note === null ||
      (typeof note === 'string' && note.length <= NOTE_LIMIT.raw))
  );
}

const guard =
  <T>(schema: v.GenericSchema<T>): Guard<T> =>
  value =>
    v.is(schema, value);

const identifier = v.pipe(v.string(), v.nonEmpty());
const timestamp = v.pipe(v.string(), v.regex(TIMESTAMP));
const integer = (min: number, max = Infinity) =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

/** Fields that are not named here are allowed, and stay on their record. */
export const isRecordOf: {[K in ListKey]: Guard<Family[K][number]>} = {
  children: guard(
    v.object({
      id: identifier,
      name: v.pipe(v.string(), v.maxLength(NAME_LIMIT.raw), v.regex(/\S/)),
      birthMonth: integer(1, 12),
      birthYear: integer(1900, 9999),
      avatar: v.string(),
      createdAt: timestamp,
    }),
  ),
  history: isHistoryEntry,
  favorites: guard(v.object({activityId: identifier, pinnedAt: timestamp})),
  cupboard: guard(identifier),
  dismissals: guard(v.object({childId: identifier, activityId: identifier})),
  progress: guard(
    v.object({
      activityId: identifier,
      updatedAt: timestamp,
      supplies: v.array(identifier),
      steps: v.array(integer(0)),
      started: v.boolean(),
      upNext: v.optional(v.array(identifier)),
      timerEndsAt: v.optional(timestamp),
    }),
  ),
};

export const isSetting: {[F in keyof Settings]: Guard<Settings[F]>} = {
  selectedChildId: guard(v.nullable(identifier)),
  companionIds: guard(v.array(identifier)),
  theme: guard(v.picklist(THEME_CHOICES)),
  onboarded: guard(v.boolean()),
  schemaVersion: guard(integer(1)),
};
