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

/**
 * What one field may hold, for the loader and for the catalogue's build. These are
 * plain tests because every launch waits for them, and a schema takes several times as long.
 */
export type Field = {
  fits(value: unknown): boolean;
  /** The same in words, for writers. */
  wants: string;
  item?: Field;
};

export type Fields<T> = Record<keyof T, Field>;

/** Gives a function that names the first field of a record that does not fit. */
function misfitFinder<T>(fields: Fields<T>) {
  const names = Object.keys(fields) as (keyof T & string)[];
  return (record: unknown) =>
    names.find(name => !fields[name].fits((record as Partial<T>)?.[name]));
}

export const TEXT: Field = {
  fits: value => typeof value === 'string' && value !== '',
  wants: 'some text',
};

const whole = (least: number, most = Infinity): Field => ({
  fits: value =>
    Number.isInteger(value) && least <= Number(value) && Number(value) <= most,
  wants: `a whole number, ${least} ${most < Infinity ? `to ${most}` : 'or more'}`,
});

const oneOf = (options: readonly unknown[]): Field => ({
  fits: value => options.includes(value),
  wants: `one of: ${options.join(', ')}`,
});

const listOf = (item: Field, least = 0): Field => ({
  fits: value =>
    Array.isArray(value) && value.length >= least && value.every(item.fits),
  wants: 'a list',
  item,
});

const orBlank = (field: Field, blank?: null): Field => ({
  ...field,
  fits: value => value === blank || field.fits(value),
});

const FLAG = oneOf([true, false]);
export const AGE = whole(YOUNGEST_AGE, OLDEST_AGE);

export const SUPPLY_FIELDS: Fields<Supply> = {
  materialId: TEXT,
  label: TEXT,
  optional: FLAG,
  alternatives: listOf(TEXT),
  adultOnly: orBlank(FLAG),
};

const misfitInSupply = misfitFinder(SUPPLY_FIELDS);

export const ACTIVITY_FIELDS: Fields<Activity> = {
  id: TEXT,
  title: TEXT,
  emoji: TEXT,
  summary: TEXT,
  description: TEXT,
  category: oneOf(CATEGORY_NAMES),
  skills: listOf(TEXT),
  benefits: listOf(TEXT),
  ageMin: AGE,
  ageMax: AGE,
  durationMin: whole(1),
  setupMin: whole(0),
  long: orBlank(oneOf(LONG_KINDS)),
  weather: orBlank(oneOf(WEATHER)),
  difficulty: oneOf(DIFFICULTIES),
  setting: oneOf(SETTINGS),
  playersMin: whole(1),
  playersMax: whole(1),
  mess: oneOf(MESS_LEVELS),
  adult: oneOf(ADULT_ROLES),
  moments: listOf(oneOf(WRITTEN_MOMENTS)),
  supplies: listOf({fits: each => !misfitInSupply(each), wants: 'a supply'}),
  hazards: listOf(TEXT),
  safety: listOf(TEXT, 1),
  steps: listOf(TEXT, 1),
  say: listOf(TEXT, 1),
  easier: TEXT,
  harder: TEXT,
  olderChild: orBlank(TEXT, null),
  keywords: listOf(TEXT),
};

export const MATERIAL_FIELDS: Fields<Material> = {
  id: TEXT,
  label: TEXT,
  group: oneOf(MATERIAL_GROUPS),
  aka: listOf(TEXT),
  hazards: listOf(TEXT),
  minAge: AGE,
  basic: FLAG,
};

const RANGES = [
  ['ageMin', 'ageMax'],
  ['playersMin', 'playersMax'],
] as const;

/** The pairs of fields whose top is below their bottom. */
export const backwardRanges = (activity: Activity) =>
  RANGES.filter(range => activity[range[1]] < activity[range[0]]);

const misfitInActivity = misfitFinder(ACTIVITY_FIELDS);

export const faultInActivity = (record: unknown): string | undefined =>
  misfitInActivity(record) ?? backwardRanges(record as Activity)[0]?.[1];

export const faultInMaterial = misfitFinder(MATERIAL_FIELDS);
