import * as v from 'valibot';
import {CATEGORY_NAMES} from '../../config/categories';
import {OLDEST_AGE, YOUNGEST_AGE} from '../../config/limits';
import {WRITTEN_MOMENTS} from '../../config/moments';
import {
  ADULT_ROLES,
  DIFFICULTIES,
  LONG_KINDS,
  MATERIAL_GROUPS,
  MESS_LEVELS,
  SETTINGS,
  WEATHER,
} from '../../rules/activity';

const wholeNumber = (least: number) =>
  v.pipe(v.number(), v.integer(), v.minValue(least));

export const text = v.pipe(v.string(), v.nonEmpty());
export const age = v.pipe(wholeNumber(YOUNGEST_AGE), v.maxValue(OLDEST_AGE));
const texts = v.array(v.string());

export const supplySchema = v.object({
  materialId: text,
  label: text,
  optional: v.boolean(),
  alternatives: texts,
  adultOnly: v.optional(v.boolean()),
});

export const activitySchema = v.object({
  id: text,
  title: text,
  emoji: text,
  summary: text,
  description: text,
  category: v.picklist(CATEGORY_NAMES),
  skills: texts,
  benefits: texts,
  ageMin: age,
  ageMax: age,
  durationMin: wholeNumber(1),
  setupMin: wholeNumber(0),
  long: v.optional(v.picklist(LONG_KINDS)),
  weather: v.optional(v.picklist(WEATHER)),
  difficulty: v.picklist(DIFFICULTIES),
  setting: v.picklist(SETTINGS),
  playersMin: wholeNumber(1),
  playersMax: wholeNumber(1),
  mess: v.picklist(MESS_LEVELS),
  adult: v.picklist(ADULT_ROLES),
  moments: v.array(v.picklist(WRITTEN_MOMENTS)),
  supplies: v.array(supplySchema),
  hazards: texts,
  safety: texts,
  steps: texts,
  say: texts,
  easier: text,
  harder: text,
  olderChild: v.nullable(text),
  keywords: texts,
});

export const materialSchema = v.object({
  id: text,
  label: text,
  group: v.picklist(MATERIAL_GROUPS),
  aka: texts,
  hazards: texts,
  minAge: age,
  basic: v.boolean(),
});
