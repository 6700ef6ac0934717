import {CATEGORY_NAMES} from '../config/categories';
import {OLDEST_AGE, YOUNGEST_AGE} from '../config/limits';
import {WRITTEN_MOMENTS} from '../config/moments';
import {
  ADULT_ROLES,
  DIFFICULTIES,
  LONG_KINDS,
  MATERIAL_GROUPS,
  MESS_LEVELS,
  SETTINGS,
  WEATHER,
  type Activity,
  type Material,
  type Supply,
} from '../rules/activity';

// Plain tests, because every launch waits for them and a schema takes several times as long.

type Fields = Record<string, unknown>;
type Check = (value: unknown, record: Fields) => boolean;

/** Names the first field of a record that fails, if any does. */
export type FaultFinder = (record: unknown) => string | undefined;

function faultFinder<T>(checks: Record<keyof T, Check>): FaultFinder {
  const fields = Object.keys(checks) as (keyof T & string)[];
  return value => {
    const record = (value ?? {}) as Fields;
    return fields.find(field => !checks[field](record[field], record));
  };
}

const text = (value: unknown) => typeof value === 'string' && value !== '';
const flag = (value: unknown) => typeof value === 'boolean';
const oneOf = (options: readonly unknown[]) => (value: unknown) =>
  options.includes(value);
const listOf =
  (check: (item: unknown) => boolean, least = 0) =>
  (value: unknown) =>
    Array.isArray(value) && value.length >= least && value.every(check);
const whole = (value: unknown, least: unknown, most = Infinity) =>
  Number.isInteger(value) &&
  Number(least) <= Number(value) &&
  Number(value) <= most;
const age = (value: unknown) => whole(value, YOUNGEST_AGE, OLDEST_AGE);

const faultInSupply = faultFinder<Supply>({
  materialId: text,
  label: text,
  optional: flag,
  alternatives: listOf(text),
  adultOnly: oneOf([undefined, true, false]),
});

export const faultInActivity = faultFinder<Activity>({
  id: text,
  title: text,
  emoji: text,
  summary: text,
  description: text,
  category: oneOf(CATEGORY_NAMES),
  skills: listOf(text),
  benefits: listOf(text),
  ageMin: age,
  ageMax: (value, {ageMin}) => whole(value, ageMin, OLDEST_AGE),
  durationMin: value => whole(value, 1),
  setupMin: value => whole(value, 0),
  long: oneOf([undefined, ...LONG_KINDS]),
  weather: oneOf([undefined, ...WEATHER]),
  difficulty: oneOf(DIFFICULTIES),
  setting: oneOf(SETTINGS),
  playersMin: value => whole(value, 1),
  playersMax: (value, {playersMin}) => whole(value, playersMin),
  mess: oneOf(MESS_LEVELS),
  adult: oneOf(ADULT_ROLES),
  moments: listOf(oneOf(WRITTEN_MOMENTS)),
  supplies: listOf(supply => !faultInSupply(supply)),
  hazards: listOf(text),
  safety: listOf(text, 1),
  steps: listOf(text, 1),
  say: listOf(text, 1),
  easier: text,
  harder: text,
  olderChild: value => value === null || text(value),
  keywords: listOf(text),
});

export const faultInMaterial = faultFinder<Material>({
  id: text,
  label: text,
  group: oneOf(MATERIAL_GROUPS),
  aka: listOf(text),
  hazards: listOf(text),
  minAge: age,
  basic: flag,
});
